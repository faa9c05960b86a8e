export function keepScreenAwake(): () => void {
  let sentinel: Promise<WakeLockSentinel | undefined> | undefined;

  // The browser releases the lock whenever the page is hidden, and can refuse it to save power.
  function requestLock(): void {
    if (!document.hidden) sentinel = navigator.wakeLock.request('screen').catch(() => undefined);
  }

  requestLock();
  document.addEventListener('visibilitychange', requestLock);
  return () => {
    document.removeEventListener('visibilitychange', requestLock);
    void sentinel?.then((lock) => lock?.release());
  };
}
