import * as Sentry from '@sentry/react-native';
import type { Monitor } from '../device';
import { SENTRY_OPTIONS } from '../sentry-options';

export function startPhoneMonitor(dsn: string): Monitor {
  Sentry.init({ ...SENTRY_OPTIONS, dsn });
  return {
    setUserId: (id) => Sentry.setUser(id ? { id } : null),
    reportError: (error, source) => void Sentry.captureException(error, { tags: { source } }),
  };
}
