import { DrizzleQueryError } from 'drizzle-orm';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { ApiError } from '@respite/core/api/error';
import type { Refusal } from '@respite/core/api/socket';
import { type Log, safeError } from './log';

/** Also the answer for somebody else's record. */
export const notFound = (what = 'That'): ApiError =>
  new ApiError(404, 'not_found', `${what} could not be found.`);

export const badInput = (field: string, message: string): ApiError =>
  new ApiError(400, 'bad_input', message, field);

export const tooLarge = (): ApiError =>
  new ApiError(413, 'too_large', 'That is too large to send.');

const invalid = (path: string, message = 'Not valid.'): ApiError =>
  badInput(path, `${path}: ${message}`);

/** Connection faults, and PostgreSQL's classes for a lost connection, no resources and a shutdown. */
const OUTAGE = /^(ECONN|EHOST|ENET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|53|57P)/;

function isOutage(error: unknown): boolean {
  const { code, message } = safeError(error);
  // The pg driver's own connection errors have no code.
  if (!code)
    return (
      error instanceof DrizzleQueryError ||
      /^(Connection terminated|timeout exceeded)/.test(message)
    );
  return OUTAGE.test(code);
}

function explain(error: unknown, log: Log): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return invalid(issue?.path.join('.') || 'payload', issue?.message);
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return invalid(issue?.instancePath.slice(1).replaceAll('/', '.') || 'body', issue?.message);
  }
  const { statusCode = 500, message } = error as { statusCode?: number; message: string };
  if (statusCode === 413) return tooLarge();
  if (statusCode === 404) return notFound();
  if (statusCode < 500) return invalid('body', message);
  if (isOutage(error)) {
    log.warn({ err: error }, 'A service that the server needs is away');
    return new ApiError(
      503,
      'unavailable',
      'Respite is briefly unavailable. Try again in a moment.',
    );
  }
  log.error({ err: error }, 'A request failed');
  return new ApiError(500, 'internal', 'Something went wrong on our side. Please try again.');
}

/** The one shape in which anything thrown reaches a client. */
export function refusalFor(error: unknown, log: Log): Refusal {
  const { status, code, message, field } = explain(error, log);
  return { status, code, message, field };
}
