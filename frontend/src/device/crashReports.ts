import * as Sentry from '@sentry/react-native';
import { sentryDsn } from './config';

// Not `Sentry.wrap`, which records the text of whatever is tapped, chat bubbles included.
if (sentryDsn) {
  Sentry.init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    // Native breadcrumbs skip the JavaScript filters, so none are kept at all.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: ({ user, request, extra, breadcrumbs, ...event }) => event,
  });
}

export function reportCrash(error: unknown): void {
  if (sentryDsn) Sentry.captureException(error);
}
