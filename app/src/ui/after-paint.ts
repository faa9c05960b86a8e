import { startTransition, useEffect, useState } from 'react';

/** Returns `value` once a frame has been painted. `useDeferredValue` can start its slow render before that frame. */
export function useAfterPaint<Value>(value: Value, initialValue = value): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => {
    const request = requestAnimationFrame(() => startTransition(() => setPaintedValue(value)));
    return () => cancelAnimationFrame(request);
  }, [value]);
  return paintedValue;
}

export function useHasPainted(): boolean {
  return useAfterPaint(true, false);
}
