import { createHash, createHmac, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import type { Duplex } from 'node:stream';
import type { IceServer } from '@respite/core/calls/calls-api';

// Just enough of RFC 8656, over TCP or TLS, to ask for a permission. It cannot send to a peer.
const [ALLOCATE, CREATE_PERMISSION] = [0x03, 0x08];
const [USERNAME, INTEGRITY, ERROR, PEER, REALM, NONCE] = [0x06, 0x08, 0x09, 0x12, 0x14, 0x15];
const [FAMILY, TRANSPORT, UDP] = [0x17, 0x19, 17];
const COOKIE = Buffer.from('2112a442', 'hex');
const HEADER_BYTES = 20;

const u16 = (value: number): Buffer => Buffer.from([value >> 8, value & 0xff]);
const padding = (length: number): number => -length & 3;

function attribute(type: number, content: string | Buffer | number[]): Buffer {
  const value = Buffer.from(content as Buffer);
  return Buffer.concat([u16(type), u16(value.length), value, Buffer.alloc(padding(value.length))]);
}

function attributesOf(message: Buffer): Map<number, Buffer> {
  const found = new Map<number, Buffer>();
  for (let at = HEADER_BYTES; at < message.length;) {
    const length = message.readUInt16BE(at + 2);
    found.set(message.readUInt16BE(at), message.subarray(at + 4, at + 4 + length));
    at += 4 + length + padding(length);
  }
  return found;
}

/** An IPv6 address must have all of its eight groups. */
const bytesOf = (address: string): number[] =>
  isIPv6(address)
    ? address.split(':').flatMap((group) => [...u16(parseInt(group, 16))])
    : address.split('.').map(Number);

/** Each method resolves to the relay's error code, or to 200. */
export async function turnClient(line: Duplex, { username, credential }: IceServer) {
  const newId = (): Buffer => Buffer.concat([COOKIE, randomBytes(12)]);

  async function exchange(message: Buffer[]): Promise<Map<number, Buffer>> {
    line.write(Buffer.concat(message));
    return attributesOf((await once(line, 'data'))[0] as Buffer);
  }

  const transport = attribute(TRANSPORT, [UDP, 0, 0, 0]);
  const challenge = await exchange([u16(ALLOCATE), u16(transport.length), newId(), transport]);
  const [realm, nonce] = [challenge.get(REALM)!, challenge.get(NONCE)!];
  const key = createHash('md5').update(`${username}:${realm}:${credential}`).digest();
  const proof = [attribute(USERNAME, username), attribute(REALM, realm), attribute(NONCE, nonce)];

  async function ask(method: number, id: Buffer, attributes: Buffer[]): Promise<number> {
    const body = Buffer.concat([...attributes, ...proof]);
    const signed = Buffer.concat([u16(method), u16(body.length + 24), id, body]);
    const signature = attribute(INTEGRITY, createHmac('sha1', key).update(signed).digest());
    const error = (await exchange([signed, signature])).get(ERROR);
    return error ? error[2]! * 100 + error[3]! : 200;
  }

  return {
    allocate: (version: 4 | 6) =>
      ask(ALLOCATE, newId(), [transport, attribute(FAMILY, [version === 6 ? 2 : 1, 0, 0, 0])]),
    permit(address: string) {
      const id = newId();
      const masked = bytesOf(address).map((byte, index) => byte ^ id[index]!);
      return ask(CREATE_PERMISSION, id, [
        attribute(PEER, [0, isIPv6(address) ? 2 : 1, 0, 0, ...masked]),
      ]);
    },
  };
}
