import { redactEmailAddresses } from '@workout/core/model/error-report';

export type ReportError = (error: unknown, context: { source: string; userId?: string }) => void;

/** Returns null without a DSN. The default integrations stay off, because they record URLs, headers and bodies. */
export async function startSentry(dsn: string | undefined): Promise<ReportError | null> {
  if (!dsn) return null;
  const Sentry = await import('@sentry/node');
  Sentry.init({
    dsn,
    defaultIntegrations: [Sentry.onUncaughtExceptionIntegration()],
    beforeSend: redactEmailAddresses,
  });
  return (error, { source, userId }) => void Sentry.captureException(error, { tags: { source }, user: { id: userId } });
}
