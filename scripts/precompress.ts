import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// The default quality of 11 is several times slower.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

async function precompressFile(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI_OPTIONS));
}

/** Writes a .gz and a .br file beside each script and style sheet under `directory`. */
export async function precompressAssets(directory: string): Promise<void> {
  const paths = await readdir(directory, { recursive: true });
  await Promise.all(
    paths.filter((path) => /\.(js|css)$/.test(path)).map((path) => precompressFile(join(directory, path))),
  );
}
