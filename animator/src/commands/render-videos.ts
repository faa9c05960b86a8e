// Usage: npm run videos -- [--processes <count>] [id ...]
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { readMediaManifest, writeMediaManifest } from '@workout/catalog/media-manifest';
import pLimit from 'p-limit';
import { MAN, WOMAN } from '../body/bodies';
import { listMotionIds } from '../motion/load-motions';
import { loadFigureMesh } from '../sculpt/figure-cache';
import { parsePositiveInteger } from './arguments';
import type { RenderRequest, RenderResponse } from './render-worker';

const idleWorkers: ChildProcess[] = [];

function startWorker(): ChildProcess {
  return fork(new URL('./render-worker.ts', import.meta.url)).on('exit', (code, signal) => {
    if (code !== 0) throw new Error(`A render worker exited with ${signal ?? code}`);
  });
}

async function renderInWorker(id: string): Promise<RenderResponse> {
  const worker = idleWorkers.pop() ?? startWorker();
  worker.send({ id, currentEntry: readMediaManifest()[id] } satisfies RenderRequest);
  const [response] = (await once(worker, 'message')) as [RenderResponse];
  idleWorkers.push(worker);
  if (response.error) console.error(`${id}: ${response.error}`);
  if (response.entry) {
    // Written after each clip, so that an interrupted run keeps its work.
    writeMediaManifest({ ...readMediaManifest(), [id]: response.entry });
    console.log(`${id}: ${response.entry.videoSeconds} s, ${Math.round(response.entry.videoBytes / 1000)} kB`);
  }
  return response;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { processes: { type: 'string', default: `${availableParallelism()}` } },
});
const limitConcurrency = pLimit(parsePositiveInteger('processes', values.processes));
const ids = positionals.length > 0 ? [...new Set(positionals)] : listMotionIds();

// Sculpted here once, instead of in every worker.
for (const body of [WOMAN, MAN]) await loadFigureMesh(body);

const responses = await Promise.all(ids.map((id) => limitConcurrency(renderInWorker, id)));
for (const worker of idleWorkers) worker.disconnect();

const renderedCount = responses.filter(({ entry }) => entry).length;
const failedCount = responses.filter(({ error }) => error).length;
console.log(`${renderedCount} rendered, ${ids.length - renderedCount - failedCount} up to date, ${failedCount} failed`);
if (failedCount > 0) process.exitCode = 1;
