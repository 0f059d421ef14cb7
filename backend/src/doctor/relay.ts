import { createSocket } from 'node:dgram';
import { type EventEmitter, once } from 'node:events';
import { connect, isIPv6 } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { iceServersFor } from '../calls/relay';
import { only } from '../infra/database/db';
import { reasonOf } from '../infra/log';
import type { Settings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';
import { ATTRIBUTE, attribute, attributesOf, METHOD, request } from './stun';

const OVER_UDP = attribute(ATTRIBUTE.transport, Buffer.from([17, 0, 0, 0]));
const END_NOW = attribute(ATTRIBUTE.lifetime, Buffer.alloc(4));
const ANSWER_MS = 4000;

type Ask = (message: Buffer) => Promise<Map<number, Buffer>>;

async function lineTo(address: string): Promise<Ask> {
  const url = new URL(address.replace(':', '://'));
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const secure = url.protocol === 'turns:';
  const port = Number(url.port) || (secure ? 5349 : 3478);
  const next = (source: EventEmitter, event: string) =>
    once(source, event, { signal: AbortSignal.timeout(ANSWER_MS) });

  if (secure || url.searchParams.get('transport') === 'tcp') {
    const stream = secure ? connectTls({ host, port }) : connect({ host, port });
    return async (message) => {
      stream.write(message);
      return attributesOf((await next(stream, 'data'))[0]);
    };
  }
  const socket = createSocket(isIPv6(host) ? 'udp6' : 'udp4');
  socket.connect(port, host);
  await next(socket, 'connect');
  return async (message) => {
    socket.send(message);
    return attributesOf((await next(socket, 'message'))[0]);
  };
}

async function allocate(address: string, settings: Settings): Promise<void> {
  const ask = await lineTo(address);
  const challenge = await ask(request(METHOD.allocate, OVER_UDP));
  const [realm, nonce] = [challenge.get(ATTRIBUTE.realm), challenge.get(ATTRIBUTE.nonce)];
  if (!realm || !nonce) throw new Error('It asks for no credentials, or is not a TURN server.');
  const { username, credential } = only(iceServersFor(settings, 'doctor', new Date()));
  const login = { username, credential, realm, nonce };
  const refusal = (await ask(request(METHOD.allocate, OVER_UDP, login))).get(ATTRIBUTE.error);
  if (!refusal) return void (await ask(request(METHOD.refresh, END_NOW, login)));
  const status = refusal.readUInt8(2) * 100 + refusal.readUInt8(3);
  throw new Error(
    status === 401 ? 'It refuses TURN_SECRET.' : `It answers ${status} ${refusal.subarray(4)}`,
  );
}

/** Asks for a relayed address, as a caller's device does, and gives it back. */
export async function tryRelay(address: string, settings: Settings): Promise<string> {
  await allocate(address, settings).catch((error: Error) => {
    const reason = error.name === 'AbortError' ? 'No answer.' : reasonOf(error);
    throw new SetupError(`${address}: ${reason}`);
  });
  return `${address} relays with our credentials.`;
}
