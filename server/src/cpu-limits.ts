import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

// Hashing and image encoding leave most cores to other requests, and one of libuv's four threads to file reads.
const limitAllTasks = pLimit(Math.min(3, Math.ceil(availableParallelism() / 4)));

/** Each kind of task has a queue of its own, so that a burst of one kind does not delay the others by its whole length. */
export function createCpuLimit(maxConcurrency: number): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const limitKind = pLimit(maxConcurrency);
  return (task) => limitKind(() => limitAllTasks(task));
}
