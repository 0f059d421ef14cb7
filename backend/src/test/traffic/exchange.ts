import type { Socket } from 'socket.io-client';
import { Pool } from 'undici';
import { type CallInput, type CallResult, pathOf } from '@respite/core/api/client';
import type { Endpoint, Wire } from '@respite/core/api/endpoint';
import type { Acknowledgement, SocketEvent } from '@respite/core/api/socket';
import type { TestAccount } from '../people';
import { connectSocket } from '../socket';

export const CONNECTIONS = 32;

export type Target = Endpoint | SocketEvent;

/** One request or socket event. An event's payload is its `body`. */
export interface Sending {
  as?: TestAccount;
  /** A signed link, in place of `params` and `query`. */
  link?: string;
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  file?: ArrayBuffer | Blob;
  headers?: Record<string, string>;
}

export type SendingTo<T extends Target> = T extends { access: 'signed-link' }
  ? { link: string }
  : { as?: TestAccount } & (T extends Endpoint
      ? CallInput<T>
      : { body: T extends SocketEvent ? Wire<T['payload']> : never });

export interface Answer {
  status: number;
  text: string;
}

export interface Exchange {
  /** Does all the work that is not the server's, and returns what sends it. */
  ready: (target: Target, sending: Sending) => Promise<() => Promise<Answer>>;
  /** Throws unless the server accepts it. */
  call: <T extends Target>(
    target: T,
    sending: SendingTo<T>,
  ) => Promise<T extends Endpoint ? CallResult<T> : unknown>;
  close: () => Promise<void>;
}

export const nameOf = (target: Target): string =>
  'name' in target ? target.name : `${target.method} ${target.path}`;

/** Speaks to a server with less work and fewer checks than the app's client, which would distort timings. */
export function exchangeWith(url: string): Exchange {
  const pool = new Pool(url, { connections: CONNECTIONS });
  const sockets = new Map<TestAccount, Promise<Socket>>();

  async function readyEvent({ name }: SocketEvent, { as, body }: Sending) {
    if (!sockets.has(as!))
      sockets.set(
        as!,
        as!.accessToken().then((token) => connectSocket(url, token)),
      );
    const socket = await sockets.get(as!)!;
    return async () => {
      const answer: Acknowledgement = await socket.timeout(30_000).emitWithAck(name, body);
      return answer.ok
        ? { status: 200, text: JSON.stringify(answer.result ?? null) }
        : { status: answer.refusal.status, text: JSON.stringify(answer.refusal) };
    };
  }

  async function readyRequest(
    target: Endpoint,
    { as, link, params, query, body, file, headers }: Sending,
  ) {
    const request = {
      method: target.method,
      path: link?.replace(new URL(link).origin, '') ?? pathOf(target, params),
      query,
      body: file ? Buffer.from(file as ArrayBuffer) : JSON.stringify(body),
      headers: {
        'content-type': file ? 'application/octet-stream' : 'application/json',
        'accept-encoding': 'gzip',
        authorization: as && `Bearer ${await as.accessToken()}`,
        ...headers,
      },
    };
    return async () => {
      const response = await pool.request(request);
      return { status: response.statusCode, text: await response.body.text() };
    };
  }

  const ready: Exchange['ready'] = (target, sending) =>
    'name' in target ? readyEvent(target, sending) : readyRequest(target, sending);

  return {
    ready,
    async call(target, sending) {
      const { status, text } = await (await ready(target, sending as Sending))();
      if (status >= 300) throw new Error(`${nameOf(target)} answered ${status}: ${text}`);
      return 'name' in target || target.reply ? JSON.parse(text) : undefined;
    },
    async close() {
      for (const socket of sockets.values()) (await socket).disconnect();
      await pool.close();
    },
  };
}
