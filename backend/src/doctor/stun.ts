// As much of STUN (RFC 8489) and TURN (RFC 8656) as asking for one allocation needs.
import { createHash, createHmac, randomBytes } from 'node:crypto';

export const METHOD = { allocate: 0x003, refresh: 0x004 };
export const ATTRIBUTE = {
  username: 0x06,
  integrity: 0x08,
  error: 0x09,
  lifetime: 0x0d,
  realm: 0x14,
  nonce: 0x15,
  transport: 0x19,
};

const HEADER_BYTES = 20;
const INTEGRITY_BYTES = 24;
const MAGIC_COOKIE = Buffer.from('2112a442', 'hex');

export interface Login {
  username: string;
  credential: string;
  realm: Buffer;
  nonce: Buffer;
}

/** Both a message and an attribute begin with their type and length. */
function headOf(type: number, length: number): Buffer {
  const head = Buffer.alloc(4);
  head.writeUInt16BE(type);
  head.writeUInt16BE(length, 2);
  return head;
}

export const attribute = (type: number, value: Buffer): Buffer =>
  Buffer.concat([headOf(type, value.length), value, Buffer.alloc(-value.length & 3)]);

export function request(method: number, asked: Buffer, login?: Login): Buffer {
  const id = Buffer.concat([MAGIC_COOKIE, randomBytes(12)]);
  if (!login) return Buffer.concat([headOf(method, asked.length), id, asked]);
  const { username, credential, realm, nonce } = login;
  const body = Buffer.concat([
    asked,
    attribute(ATTRIBUTE.username, Buffer.from(username)),
    attribute(ATTRIBUTE.realm, realm),
    attribute(ATTRIBUTE.nonce, nonce),
  ]);
  const signed = Buffer.concat([headOf(method, body.length + INTEGRITY_BYTES), id, body]);
  const key = createHash('md5').update(`${username}:${realm}:${credential}`).digest();
  const signature = createHmac('sha1', key).update(signed).digest();
  return Buffer.concat([signed, attribute(ATTRIBUTE.integrity, signature)]);
}

export function attributesOf(message: Buffer): Map<number, Buffer> {
  const found = new Map<number, Buffer>();
  for (let at = HEADER_BYTES; at + 4 <= message.length;) {
    const length = message.readUInt16BE(at + 2);
    found.set(message.readUInt16BE(at), message.subarray(at + 4, at + 4 + length));
    at += 4 + length + (-length & 3);
  }
  return found;
}
