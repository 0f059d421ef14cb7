import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

const ERROR_LEVEL = 50;

export interface SafeError {
  type: string;
  message: string;
  code?: string;
  stack: string;
}

/**
 * What may be written down about a fault. Drizzle quotes a query's parameters, PostgreSQL quotes
 * the offending value, and mail servers quote the recipient.
 */
export function safeError(thrown: unknown): SafeError {
  const fault = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  const error = fault instanceof Error ? fault : new Error('A value that is not an Error');
  const origin = thrown instanceof Error ? thrown : error;
  return {
    type: error.name,
    message: error.message.replace(/: ".*"/s, ': "…"').replace(/[^\s<]+@[^\s>]+/g, '…@…'),
    code: 'code' in error ? String(error.code) : undefined,
    stack: origin.stack?.split(origin.message).at(-1) ?? '',
  };
}

export async function createLog(settings: Settings, destination?: DestinationStream): Promise<Log> {
  const report = settings.SENTRY_DSN
    ? (await import('./crash-reports')).startCrashReports(settings.SENTRY_DSN)
    : undefined;
  const log: Log = pino(
    {
      level: settings.LOG_LEVEL,
      serializers: { err: safeError },
      hooks: {
        logMethod(input, write, level) {
          const [{ err }] = input as unknown as [{ err?: unknown }];
          if (err && level >= ERROR_LEVEL) report?.(safeError(err));
          write.apply(this, input);
        },
      },
    },
    destination,
  );
  return log;
}
