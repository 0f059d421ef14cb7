import type * as z from 'zod';
import type { Role } from '../accounts/user';

/**
 * One HTTP route, declared once. The server validates, guards and documents it from this; the
 * client is typed by it.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: `/${string}`;
  summary: string;
  /** A `signed-link` route is opened through a URL that the server made, and takes no token. */
  access: 'open' | 'signed-link' | readonly [Role, ...Role[]];
  /** Reads or changes a member's care, so it is refused (403 `care_sealed`) while that is sealed. */
  care?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The most bytes of JSON, for a route that needs more than the usual 256 KiB. */
  bodyLimit?: number;
  /** The body is a file, sent as `application/octet-stream`, of at most this many bytes. */
  uploadLimit?: number;
  /** Only the fields named here leave the server. Without it the answer is 204, or a file. */
  reply?: z.ZodType;
  status?: 201;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

/** The JSON that travels, where instants are strings. The server sees `z.output`, with Dates. */
export type Wire<Schema> = z.input<Schema>;
