import * as z from 'zod';

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** The input at fault, as a dotted path. */
  field: z.string().optional(),
});

/** A refusal: thrown by the server's logic, and thrown again by the client that receives it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** No answer came from our server. The request may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor() {
    super("We can't reach the server. Check your connection and try again.");
    this.name = 'UnreachableError';
  }
}
