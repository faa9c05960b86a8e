// Usage: npm run catalog [-- <server URL>]
// Writes the snapshot from the definition files, or from the catalog of a running server with its editors' changes.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApiClient } from '@workout/core/api/client';
import { CatalogSchema, splitCatalog, type Catalog } from '@workout/core/model/catalog';
import * as v from 'valibot';
import { buildCatalogContent, hashCatalogContent } from './content';

async function fetchCatalog(serverUrl: string): Promise<Catalog> {
  const callApi = createApiClient({ apiUrl: new URL(serverUrl).origin, fetch, readToken: () => Promise.resolve(null) });
  return v.parse(CatalogSchema, await callApi('getCatalog', {}));
}

function writeSnapshotFile(fileName: string, value: object): void {
  writeFileSync(join(import.meta.dirname, '../snapshot', fileName), `${JSON.stringify(value, null, 1)}\n`);
}

const serverUrl = process.argv[2];
const content = buildCatalogContent();
const catalog = serverUrl ? await fetchCatalog(serverUrl) : { version: Date.now(), ...content };
const { summary, guides } = splitCatalog(catalog);

writeSnapshotFile('summary.json', summary);
writeSnapshotFile('guides.json', guides);
writeSnapshotFile('source.json', { contentHash: hashCatalogContent(content) });
console.log(
  `Wrote version ${catalog.version}: ${catalog.exercises.length} exercises, ${catalog.workouts.length} workouts.`,
);
