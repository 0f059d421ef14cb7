import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '@respite/core/api/error';
import type { ByteRange } from '../files/files';

export interface Bytes {
  type: string;
  size: number;
  read: (range?: ByteRange) => Promise<Readable | Buffer> | Buffer;
}

/** Answers with the whole content, or the one range asked for. Players on iOS need `Range`. */
export async function sendBytes(reply: FastifyReply, { type, size, read }: Bytes): Promise<void> {
  // The parser refuses to count back further than the start, where HTTP asks for the whole.
  const asked = reply.request.headers.range?.replace(/(?<==-)\d+$/, (last) =>
    String(Math.min(+last, size)),
  );
  const ranges = parseRange(size, asked ?? '', { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new ApiError(416, 'bad_range', 'That range is outside the file.');
  }
  const range =
    ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const content = await read(range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  await reply
    .type(type)
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : size)
    .send(content);
}
