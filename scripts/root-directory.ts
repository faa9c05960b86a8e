import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
