import sharp from 'sharp';
import { expect, test } from 'vitest';
import { preparePicture } from './picture';

const plain = (width: number, height: number, alpha = 1) =>
  sharp({ create: { width, height, channels: 4, background: { r: 90, g: 90, b: 200, alpha } } });
const whereabouts = { IFD0: { Model: 'A phone' }, IFD3: { GPSLatitude: '48/1 51/1 30/1' } };

async function prepared(sent: Promise<Buffer>) {
  const { bytes, extension } = await preparePicture(await sent);
  const { format, width, height, exif } = await sharp(bytes).metadata();
  return { extension, format, width, height, exif };
}

test('a phone’s photo comes out upright and small, without where it was taken', async () => {
  const photo = plain(4000, 3000).withMetadata({ orientation: 6 }).withExifMerge(whereabouts);
  expect(await prepared(photo.jpeg().toBuffer())).toEqual({
    ...{ extension: 'jpg', format: 'jpeg' },
    ...{ width: 960, height: 1280, exif: undefined },
  });
});

test.each([
  ['an opaque PNG', plain(64, 48).png(), 'jpeg'],
  ['a grey JPEG', plain(64, 48).toColourspace('b-w').jpeg(), 'jpeg'],
  ['a printer’s JPEG', plain(64, 48).removeAlpha().toColourspace('cmyk').jpeg(), 'jpeg'],
  ['a 16-bit drawing', plain(64, 48, 0.5).toColourspace('rgb16').png(), 'webp'],
  [
    'a drawing that says where it was made',
    plain(64, 48, 0.5).withExif(whereabouts).webp(),
    'webp',
  ],
])('%s keeps its size, and its transparency decides its format', async (_, image, format) => {
  expect(await prepared(image.toBuffer())).toMatchObject({ format, width: 64, exif: undefined });
});

test('a small, bare WebP drawing is not compressed a second time', async () => {
  const drawing = await plain(64, 48, 0.5).webp({ lossless: true }).toBuffer();
  expect((await preparePicture(drawing)).bytes).toEqual(drawing);
});

const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const photo = await plain(640, 480).jpeg().toBuffer();
const huge = Buffer.from(photo);
// The height and width in the frame's header.
huge.writeUInt32BE(0x23282328, huge.indexOf('ffc0', 0, 'hex') + 5);

test.each([
  ['nothing', Buffer.alloc(0), 'Use a PNG, JPEG or WebP'],
  ['an SVG, which could carry a script', Buffer.from(drawing), 'Use a PNG, JPEG or WebP'],
  ['half a photo', photo.subarray(0, photo.length / 2), 'cut short'],
  ['half a drawing', (await plain(64, 48, 0.5).webp().toBuffer()).subarray(0, -9), 'Use a PNG'],
  ['9,000 × 9,000 pixels', huge, 'at most 64 megapixels'],
])('%s is refused', async (_, sent, reason) => {
  await expect(preparePicture(sent)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(reason),
  });
});
