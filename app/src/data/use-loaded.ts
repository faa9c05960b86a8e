import { useEffect, useState } from 'react';

/**
 * Returns the result of the current `load`, or undefined until it has one. The result of an earlier `load` is ignored,
 * even if it arrives later. A failure reaches the error boundary.
 */
export function useLoaded<Value>(load: () => Promise<Value>): Value | undefined {
  const [settled, setSettled] = useState<{ load: typeof load; result: PromiseSettledResult<Value> }>();
  useEffect(() => {
    let isCurrent = true;
    void Promise.allSettled([load()]).then(([result]) => isCurrent && setSettled({ load, result }));
    return () => {
      isCurrent = false;
    };
  }, [load]);
  if (settled?.load !== load) return undefined;
  if (settled.result.status === 'rejected') throw settled.result.reason;
  return settled.result.value;
}
