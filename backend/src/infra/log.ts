import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino, stdTimeFunctions } from 'pino';
import { reportFault, startCrashReports } from './crash-reports';
import type { Settings } from './settings';

export type Log = Logger;

const ERROR_LEVEL = 50;

export interface SafeError {
  type: string;
  message: string;
  code?: string;
  stack: string;
}

/** PostgreSQL and JSON.parse quote the offending value, and mail servers quote the recipient. */
const PRIVATE_PARTS: [RegExp, string][] = [
  [/: ".*"/s, ': "…"'],
  [/^.*is not valid JSON$/s, 'Not valid JSON'],
  [/\b[a-z]{1,12}:\/\/\S+/gi, '…://…'],
  [/[^\s<@]{1,256}@[^\s>]+/g, '…@…'],
];

/** What may be written down about a fault. Drizzle's own message holds the query's parameters. */
export function safeError(thrown: unknown): SafeError {
  const fault = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  const error = fault instanceof Error ? fault : new Error('A value that is not an Error');
  const { stack = '', message } = thrown instanceof Error ? thrown : error;
  const frames = stack.replace(message, '').match(/\n {4}at .*/g) ?? [];
  return {
    type: error.name,
    message: PRIVATE_PARTS.reduce((text, [part, mask]) => text.replace(part, mask), error.message),
    code: 'code' in error ? String(error.code) : undefined,
    stack: frames.join(''),
  };
}

/** A fault in a few words. A refused connection to a host with several addresses has only a code. */
export function reasonOf(thrown: unknown): string {
  const { message, code, type } = safeError(thrown);
  return message || code || type;
}

export async function createLog(settings: Settings, destination?: DestinationStream): Promise<Log> {
  if (settings.SENTRY_DSN) await startCrashReports(settings.SENTRY_DSN);
  const log: Log = pino(
    {
      level: settings.LOG_LEVEL,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: safeError },
      hooks: {
        logMethod(input, write, level) {
          const [{ err }, message] = input as unknown as [{ err?: unknown }, string?];
          if (!err) return write.apply(this, input);
          if (level >= ERROR_LEVEL) reportFault(safeError(err));
          // Given no message, pino would take the error's own, unscrubbed.
          write.call(this, input[0] as object, message ?? 'A fault');
        },
      },
    },
    destination,
  );
  return log;
}
