import { serviceApi } from '@respite/core/api/service-api';
import { api } from '../services/api';

/** Sentry is fetched only after a crash, and only when the server has a DSN. */
async function send(error: unknown): Promise<void> {
  const { dsn } = await api.call(serviceApi.crashReports);
  if (!dsn) return;
  const { captureException, init, isInitialized } = await import('@sentry/browser');
  // With no integrations it sees no address, request, click or log line: only what it is handed.
  if (!isInitialized()) init({ dsn, defaultIntegrations: false, sendClientReports: false });
  captureException(error);
}

const MAX_REPORTS = 10;
let reports = 0;

export function reportCrash(error: unknown): void {
  // Anything but an Error would be sent whole. A report that fails is not itself reported.
  if (error instanceof Error && reports++ < MAX_REPORTS) send(error).catch(() => undefined);
}

window.addEventListener('error', ({ error }) => reportCrash(error));
window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
