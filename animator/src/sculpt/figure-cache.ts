import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Body } from '../body/bodies';
import type { FigureMesh } from './figure-mesh';
import { sculptFigure } from './sculpt-figure';

const CACHE_DIRECTORY = join(import.meta.dirname, '../../.cache');
/** The files outside this directory that shape the mesh. */
const DEPENDENCIES = ['../body/bodies.ts', '../body/bones.ts', '../body/hand-shapes.ts', '../math/scalar.ts'];

function hashSculptSource(): string {
  const hash = createHash('sha256').update(process.versions.v8);
  for (const path of [...readdirSync(import.meta.dirname).sort(), ...DEPENDENCIES]) {
    hash.update(readFileSync(join(import.meta.dirname, path)));
  }
  return hash.digest('hex').slice(0, 16);
}

export async function loadFigureMesh(body: Body): Promise<FigureMesh> {
  const path = join(CACHE_DIRECTORY, `${body.name}-${hashSculptSource()}.bin`);
  if (existsSync(path)) return deserialize(readFileSync(path)) as FigureMesh;
  const mesh = await sculptFigure(body);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // The rename is atomic, so a concurrent process never reads a partial file.
  const temporaryPath = `${path}.${randomUUID()}`;
  writeFileSync(temporaryPath, serialize(mesh));
  renameSync(temporaryPath, path);
  return mesh;
}
