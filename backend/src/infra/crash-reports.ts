import * as Sentry from '@sentry/node';
import type { SafeError } from './log';

/** With no integrations Sentry sees no request, query or breadcrumb: only what it is handed. */
export function startCrashReports(dsn: string): (fault: SafeError) => void {
  Sentry.initWithoutDefaultIntegrations({ dsn });
  return ({ type, message, stack }) => {
    const error = new Error(message);
    Sentry.captureException(Object.assign(error, { name: type, stack: `${type}${stack}` }));
  };
}
