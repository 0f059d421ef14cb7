import { ApiError } from '@respite/core/api/error';
import sharp from 'sharp';

/** A cover as wide as a phone, at three pixels a point. */
const LONGEST_SIDE = 1280;
const MAX_MEGAPIXELS = 64;

// No other decoder gets to see an upload. The cache would only hold on to memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

interface Picture {
  bytes: Buffer;
  /** The app fills a frame with a JPEG, and shows a WebP whole. */
  extension: 'jpg' | 'webp';
}

const WRONG_KIND = 'Use a PNG, JPEG or WebP picture.';

const refusal = (message: string): ApiError => new ApiError(400, 'picture_invalid', message);

async function convert(sent: Buffer): Promise<Picture> {
  if (sent.length === 0) throw refusal(WRONG_KIND);
  const image = sharp(sent, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { format, width, height, hasAlpha, exif, xmp, pages } = await image.metadata().catch(() => {
    throw refusal(WRONG_KIND);
  });
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw refusal(`Use a picture of at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const fits = Math.max(width, height) <= LONGEST_SIDE;
  if (format === 'webp' && hasAlpha && fits && !exif && !xmp && !pages) {
    return { bytes: sent, extension: 'webp' };
  }
  const { data, info } = await image
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
  const isOpaque = data.every((value, at) => at % 4 < 3 || value === 255);
  return isOpaque
    ? { bytes: await pixels.jpeg({ quality: 85 }).toBuffer(), extension: 'jpg' }
    : { bytes: await pixels.webp({ quality: 88 }).toBuffer(), extension: 'webp' };
}

/** Upright, sized for a phone, and without the place and device that a camera writes into a photo. */
export function preparePicture(sent: Buffer): Promise<Picture> {
  return convert(sent).catch((error: unknown) => {
    throw error instanceof ApiError
      ? error
      : refusal('This picture is cut short or damaged. Save it again.');
  });
}
