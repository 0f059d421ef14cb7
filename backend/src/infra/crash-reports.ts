interface Fault {
  type: string;
  message: string;
  stack: string;
}

let sentry: typeof import('@sentry/node') | undefined;

/** With no integrations Sentry sees no request, query or breadcrumb: only what it is handed. */
export async function startCrashReports(dsn: string): Promise<void> {
  sentry = await import('@sentry/node');
  sentry.initWithoutDefaultIntegrations({ dsn });
}

export function reportFault({ type, message, stack }: Fault): void {
  const error = Object.assign(new Error(message), { name: type, stack: `${type}${stack}` });
  sentry?.captureException(error);
}

/** Reports are sent in the background, so a process that is about to end waits here. */
export async function flushReports(): Promise<void> {
  await sentry?.flush(2000);
}
