// Usage: npm run motions:sheet -- --output <path.png> [--frames <count>] [--size <pixels>] [--blind] <id> ...
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { renderContactSheet } from '../media/contact-sheet';
import { loadMotion } from '../motion/load-motions';
import { parsePositiveInteger } from './arguments';

const { values, positionals: ids } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: 'string' },
    frames: { type: 'string' },
    size: { type: 'string', default: '300' },
    blind: { type: 'boolean', default: false },
  },
});
if (!values.output || ids.length === 0) throw new Error('Expected --output <path.png> and at least one motion id');

const sheet = await renderContactSheet(await Promise.all(ids.map(loadMotion)), {
  cellSize: parsePositiveInteger('size', values.size),
  frameCount: values.frames === undefined ? undefined : parsePositiveInteger('frames', values.frames),
  isBlind: values.blind,
});
mkdirSync(dirname(values.output), { recursive: true });
writeFileSync(values.output, sheet);
