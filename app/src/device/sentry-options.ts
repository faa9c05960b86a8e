import { redactEmailAddresses } from '@workout/core/model/error-report';

/** Breadcrumbs are off, because they record console output and URLs even without `sendDefaultPii`. */
export const SENTRY_OPTIONS = { sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: redactEmailAddresses };
