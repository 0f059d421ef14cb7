import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { saveSession } from './editing';
import { takeInMedia, takeInPicture } from './intake';
import { assets } from './tables';
import { addSession } from './test/catalog';
import { TINY_PNG, tinyMp4 } from './test/media';
import { removeUnusedAssets } from './unused-assets';

const server = await serverForSuite();
const { services } = server;

async function holdings() {
  const entries = await readdir(services.settings.DATA_DIR, { recursive: true });
  return {
    files: entries.filter((path) => /(media|pictures)\/./.test(path)).sort(),
    rows: await services.db.$count(assets),
  };
}

const video = await tinyMp4({ durationSec: 60 });
const patched = (from: Buffer, to: Buffer): Buffer =>
  Buffer.from(
    video.toString('latin1').replaceAll(from.toString('latin1'), to.toString('latin1')),
    'latin1',
  );
const hex = (digits: string) => Buffer.from(digits, 'hex');

test.each([
  ['video', 600, 'in-memory'],
  ['audio', 95, 'in-memory'],
  ['video', 30, false],
  ['video', 30, 'fragmented'],
] as const)('measures %s of %i s, index %s', async (mediaType, durationSec, fastStart) => {
  const bytes = await tinyMp4({ mediaType, durationSec, fastStart });
  const taken = await takeInMedia(services, Readable.from(bytes));
  expect(taken).toMatchObject({ mediaType, durationSec, sizeBytes: bytes.length });
  expect(await services.files.size(taken.key)).toBe(bytes.length);
});

test('a trimmed end is not counted, though its samples are still in the file', async () => {
  const trimmed = Buffer.from(video);
  const lengthAt = trimmed.indexOf('mvhd') + 20;
  trimmed.writeUInt32BE(trimmed.readUInt32BE(lengthAt) / 2, lengthAt);
  expect(await takeInMedia(services, Readable.from(trimmed))).toMatchObject({ durationSec: 30 });
});

test.each([
  ['an empty file', Buffer.alloc(0), 'not an MP4'],
  ['a picture', TINY_PNG, 'not an MP4'],
  ['a file without its last byte', video.subarray(0, -1), 'cut short'],
  ['half a file', video.subarray(0, video.length / 2), 'cut short'],
  ['only a header', video.subarray(0, 100), 'cut short'],
  [
    'a file that lost its index',
    (await tinyMp4({ durationSec: 60, fastStart: false })).subarray(0, -50),
    'cut short',
  ],
  [
    'a cut fragment',
    (await tinyMp4({ durationSec: 60, fastStart: 'fragmented' })).subarray(0, 5100),
    'cut short',
  ],
  ['a copy that ends in zeros', Buffer.from(video).fill(0, video.length - 500), 'cut short'],
  ['a late start', await tinyMp4({ durationSec: 6, startSec: 100 }), 'empty gap'],
  ['a .mov file', patched(Buffer.from('ftypisom'), Buffer.from('ftypqt  ')), 'QuickTime (.mov)'],
  ['a .wav file', Buffer.from('RIFF\0\0\0\0WAVE'), 'WAVE. Export video as MP4'],
  ['another video codec', patched(Buffer.from('avc1'), Buffer.from('hvc1')), 'video is HEVC'],
  ['10-bit H.264', patched(hex('0142c00a'), hex('016ec00a')), 'Export it as 8-bit'],
])('refuses %s, and leaves nothing behind', async (_, bytes, reason) => {
  const before = await holdings();
  await expect(takeInMedia(services, Readable.from(bytes))).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(reason),
  });
  expect(await holdings()).toEqual(before);
});

test('a tag that another program appended does no harm', async () => {
  const tagged = Buffer.concat([video, Buffer.from('TAGMorning class'.padEnd(128))]);
  expect(await takeInMedia(services, tagged)).toMatchObject({ durationSec: 60 });
});

test('an upload that breaks off leaves nothing behind', async () => {
  const before = await holdings();
  function* broken() {
    yield video.subarray(0, 500);
    throw new Error('The connection dropped.');
  }
  await expect(takeInMedia(services, Readable.from(broken()))).rejects.toThrow('dropped');
  expect(await holdings()).toEqual(before);
});

test('files that nothing uses are removed after two days', async () => {
  const picture = async () => (await takeInPicture(services, TINY_PNG)).key;
  const [coverKey, pictureKey, abandoned] = [await picture(), await picture(), await picture()];
  const chapters = [{ startSec: 0, title: 'Rest', easier: null, pictureKey }];
  const first = await addSession(services, { durationSec: 5, coverKey, chapters });
  const { key: mediaKey } = await takeInMedia(services, video);
  await saveSession(services, { ...first, mediaKey }, first.id);
  const kept = async () => {
    await removeUnusedAssets(services);
    const keys = [coverKey, pictureKey, mediaKey, abandoned, first.mediaKey];
    return Promise.all(keys.map(async (key) => (await services.files.size(key)) !== undefined));
  };

  expect(await kept()).toEqual([true, true, true, true, true]);
  server.clock.set(new Date(+services.clock.now() + 49 * 3_600_000));
  expect(await kept()).toEqual([true, true, true, false, false]);
});
