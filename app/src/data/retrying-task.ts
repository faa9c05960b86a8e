import { createStore, type StoreApi } from 'zustand/vanilla';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface TaskStatus {
  hasRun: boolean;
  /** The failure of the latest run, or undefined after a success. */
  error: unknown;
}

/** Background work that never overlaps itself, and retries with exponential back-off for ever. */
export interface RetryingTask {
  status: StoreApi<TaskStatus>;
  /** Runs the task now, or again after the current run. Resolves when it is idle, and never rejects. */
  requestRun: () => Promise<void>;
  stop: () => void;
}

interface RetryingTaskOptions {
  run: (signal: AbortSignal) => Promise<void>;
  /** If set, the task also runs this long after each success. */
  pollIntervalMs?: number;
  /** After an error for which this returns true, the task waits for the next `requestRun`. */
  shouldPause?: (error: unknown) => boolean;
}

export function createRetryingTask({ run, pollIntervalMs, shouldPause }: RetryingTaskOptions): RetryingTask {
  const status = createStore<TaskStatus>(() => ({ hasRun: false, error: undefined }));
  const controller = new AbortController();
  let currentRuns: Promise<void> | undefined;
  let isRunRequested = false;
  let failureCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  /** Returns the delay until the next run, if there is to be one. */
  async function runOnce(): Promise<number | undefined> {
    try {
      await run(controller.signal);
      failureCount = 0;
      status.setState({ hasRun: true, error: undefined });
      return pollIntervalMs;
    } catch (error) {
      failureCount += 1;
      status.setState({ hasRun: true, error });
      if (shouldPause?.(error)) return undefined;
      return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    }
  }

  async function runWhileRequested(): Promise<void> {
    clearTimeout(timeout);
    let delayMs: number | undefined;
    do {
      isRunRequested = false;
      delayMs = await runOnce();
    } while (isRunRequested && !controller.signal.aborted);
    currentRuns = undefined;
    if (delayMs !== undefined && !controller.signal.aborted) timeout = setTimeout(() => void requestRun(), delayMs);
  }

  function requestRun(): Promise<void> {
    if (controller.signal.aborted) return Promise.resolve();
    isRunRequested = true;
    currentRuns ??= runWhileRequested();
    return currentRuns;
  }

  return {
    status,
    requestRun,
    stop() {
      controller.abort();
      clearTimeout(timeout);
    },
  };
}
