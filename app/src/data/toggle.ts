import { create } from 'zustand';

/** The latest choice of each toggle whose request is in flight. */
const usePendingValues = create<Record<string, boolean | undefined>>(() => ({}));

async function sendPendingValue(key: string, sendValue: (value: boolean) => Promise<void>): Promise<void> {
  const value = usePendingValues.getState()[key] ?? false;
  await sendValue(value);
  // The query cache notifies screens in its next task; until then they would show the old value.
  await new Promise((resolve) => setTimeout(resolve));
  if (usePendingValues.getState()[key] !== value) await sendPendingValue(key, sendValue);
}

/** Returns `isOn` and a counter of it as they will be once the pending choice is saved. */
export function useOptimisticToggle(key: string, isOn: boolean, count: number): { isOn: boolean; count: number } {
  const pendingValue = usePendingValues((values) => values[key]) ?? isOn;
  return { isOn: pendingValue, count: count + Number(pendingValue) - Number(isOn) };
}

/** One request is in flight at a time, and only the latest choice follows it. A failure rolls the toggle back. */
export async function setToggle(
  key: string,
  value: boolean,
  sendValue: (value: boolean) => Promise<void>,
): Promise<void> {
  const isInFlight = usePendingValues.getState()[key] !== undefined;
  usePendingValues.setState({ [key]: value });
  if (isInFlight) return;
  await sendPendingValue(key, sendValue).finally(() => usePendingValues.setState({ [key]: undefined }));
}
