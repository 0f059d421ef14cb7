import { once } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeAll, expect, test } from 'vitest';
import { MAX_MEDIA_BYTES } from '@respite/core/catalog/drafts';
import { staffApi } from '@respite/core/companies/staff-api';
import { tinyMp4 } from '../catalog/test/media';
import { type Caller, useEmployers } from '../companies/test/employers';
import { storedFiles } from './test/stored';

const MB = 2 ** 20;
const world = useEmployers();
let editor: Caller;

beforeAll(async () => {
  await world.operator.call(staffApi.invite, {
    body: { email: 'editor@staff.test', role: 'editor' },
  });
  editor = await world.join('editor@staff.test');
});

function startUpload(bytes: number): Promise<ClientRequest> {
  return editor.withAccess(async (token) =>
    request(`${world.url}/api/editor/recordings`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/octet-stream',
        'content-length': bytes,
      },
    }).on('error', () => undefined),
  );
}

async function answerTo(upload: ClientRequest): Promise<unknown[]> {
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  return [response.statusCode, await json(response)];
}

test('a recording of exactly 2 GB is taken in without the memory growing with it', async () => {
  const media = await tinyMp4({ durationSec: 90 });
  // MP4 readers pass over a "free" box, whatever its size.
  const padding = Buffer.from('\0\0\0\0free');
  padding.writeUInt32BE(MAX_MEDIA_BYTES - media.length);
  const upload = await startUpload(MAX_MEDIA_BYTES);
  upload.write(Buffer.concat([media, padding]));

  const zeros = Buffer.alloc(MB);
  const before = process.memoryUsage.rss();
  let peak = before;
  for (let left = MAX_MEDIA_BYTES - media.length - padding.length; left > 0; left -= MB) {
    if (!upload.write(zeros.subarray(0, left))) await once(upload, 'drain');
    peak = Math.max(peak, process.memoryUsage.rss());
  }
  expect(await answerTo(upload.end())).toMatchObject([201, { durationSec: 90 }]);
  expect(Math.max(peak, process.memoryUsage.rss()) - before).toBeLessThan(200 * MB);
}, 300_000);

test('one byte more is refused before it is sent', async () => {
  const upload = await startUpload(MAX_MEDIA_BYTES + 1);
  upload.flushHeaders();
  expect(await answerTo(upload)).toMatchObject([413, { code: 'too_large' }]);
  upload.destroy();
});

test('an upload that is broken off leaves nothing behind', async () => {
  const before = await storedFiles(world.services);
  const stored = () => expect.poll(() => storedFiles(world.services), { timeout: 10_000 });
  const upload = await startUpload(10 * MB);
  upload.write(Buffer.alloc(MB));
  await stored().not.toEqual(before);
  upload.destroy();
  await stored().toEqual(before);
});
