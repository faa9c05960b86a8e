import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { isFamily } from '../checks/family-rules';
import type { Motion, MotionDefinition } from './motion';

const MOTIONS_DIRECTORY = join(import.meta.dirname, '../motions');

interface MotionFile {
  id: string;
  directoryName: string;
}

/** Subdirectories of a family, such as `shared`, hold no motions. */
function listMotionFiles(): MotionFile[] {
  return readdirSync(MOTIONS_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name: directoryName }) =>
      readdirSync(join(MOTIONS_DIRECTORY, directoryName))
        .filter((fileName) => fileName.endsWith('.ts'))
        .map((fileName) => ({ id: basename(fileName, '.ts'), directoryName })),
    );
}

export function listMotionIds(): string[] {
  return listMotionFiles()
    .map(({ id }) => id)
    .sort();
}

/** Imports only the file of `id`, so an error in another motion does not affect it. */
export async function loadMotion(id: string): Promise<Motion> {
  const [file, duplicate] = listMotionFiles().filter((candidate) => candidate.id === id);
  if (!file) throw new Error(`No motion file for id "${id}"`);
  const family = file.directoryName;
  if (duplicate) throw new Error(`Motion "${id}" exists in both ${family} and ${duplicate.directoryName}`);
  if (!isFamily(family)) throw new Error(`Directory "${family}" of motion "${id}" is not a key of FAMILY_RULES`);
  const url = pathToFileURL(join(MOTIONS_DIRECTORY, family, `${id}.ts`));
  const { default: definition } = (await import(url.href)) as { default?: MotionDefinition };
  if (!definition) throw new Error(`Motion "${id}" has no default export`);
  return { ...definition, id, family };
}
