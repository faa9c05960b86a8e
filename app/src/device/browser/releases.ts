const CHECK_INTERVAL_MS = 60 * 60_000;

function restartApp({ waiting }: ServiceWorkerRegistration): void {
  // Another tab has already activated the release.
  if (!waiting) return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** A new service worker waits until the member restarts, because the running page needs the chunks of its own release. */
export function subscribeToRelease(listener: (restartApp: () => void) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  // A check fails without a connection, and the next one repeats it.
  const checkForRelease = (): void =>
    void navigator.serviceWorker.ready.then((registration) => registration.update()).catch(() => undefined);
  const interval = setInterval(checkForRelease, CHECK_INTERVAL_MS);
  document.addEventListener('visibilitychange', checkForRelease, { signal });

  void navigator.serviceWorker.ready.then((registration) => {
    function reportRelease(): void {
      if (registration.waiting && !signal.aborted) listener(() => restartApp(registration));
    }
    const watchInstallation = (): void => registration.installing?.addEventListener('statechange', reportRelease);
    registration.addEventListener('updatefound', watchInstallation, { signal });
    watchInstallation();
    reportRelease();
  });

  return () => {
    controller.abort();
    clearInterval(interval);
  };
}
