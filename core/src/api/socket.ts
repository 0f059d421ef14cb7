import * as z from 'zod';
import { errorBody } from './error';

export const SOCKET_PATH = '/api/socket';

/** One socket event, declared once. Clients see `Wire<payload>`; the server checks what it gets. */
export interface SocketEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

export function socketEvent<Payload extends z.ZodType>(
  name: string,
  payload: Payload,
): SocketEvent<Payload> {
  return { name, payload };
}

const refusal = errorBody.extend({ status: z.int() });

/** Also the `data` of the error with which a handshake is refused. */
export type Refusal = z.input<typeof refusal>;

/** What a client's acknowledgement callback receives. */
export type Acknowledgement<Result = unknown> =
  { ok: true; result: Result } | { ok: false; refusal: Refusal };

/** Sent instead when the refused event came without a callback. */
export const refused = socketEvent('refused', refusal.extend({ event: z.string() }));
