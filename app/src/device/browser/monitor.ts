import type { Monitor } from '../device';
import { SENTRY_OPTIONS } from '../sentry-options';

export function startBrowserMonitor(dsn: string): Monitor {
  // Loaded after the first screen. If a content blocker stops it, reports are dropped.
  const sentry = import('@sentry/browser').catch(() => undefined);
  void sentry.then((Sentry) => Sentry?.init({ ...SENTRY_OPTIONS, dsn }));
  return {
    setUserId: (id) => void sentry.then((Sentry) => Sentry?.setUser(id ? { id } : null)),
    reportError: (error, source) => void sentry.then((Sentry) => Sentry?.captureException(error, { tags: { source } })),
  };
}
