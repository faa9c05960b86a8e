import { toLocalDate, type LocalDate } from '@workout/core/model/local-date';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from './app-data';

/** Returns `select(now)`, checked every `intervalMs`. The component renders only when the result changes. */
export function useClock<Value extends string | number>(intervalMs: number, select: (now: number) => Value): Value {
  const { subscribeToResume } = useDevice();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, intervalMs);
      const unsubscribe = subscribeToResume(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [intervalMs, subscribeToResume],
  );
  return useSyncExternalStore(subscribe, () => select(Date.now()));
}

export function useToday(): LocalDate {
  return useClock(10_000, toLocalDate);
}
