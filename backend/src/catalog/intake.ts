import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Services } from '../infra/services';
import { measure, type Measures } from './measure';
import { preparePicture } from './picture';
import { assets } from './tables';

/** Stores a file and records it, or leaves nothing behind. */
async function keep<Facts extends Partial<Measures>>(
  { files, db, clock }: Services,
  key: string,
  source: Readable | Buffer,
  examine: (sizeBytes: number) => Promise<Facts>,
): Promise<Facts & { key: string; sizeBytes: number }> {
  await files.put(key, source);
  try {
    const sizeBytes = (await files.size(key)) ?? 0;
    const facts = await examine(sizeBytes);
    const { mediaType: kind = 'picture', durationSec } = facts;
    await db.insert(assets).values({ key, kind, sizeBytes, durationSec, createdAt: clock.now() });
    return { ...facts, key, sizeBytes };
  } catch (error) {
    await files.remove(key);
    throw error;
  }
}

/** The one way that a recording enters the catalog, from an editor or the starter library. */
export function takeInMedia(
  services: Services,
  source: Readable | Buffer,
): Promise<Measures & { key: string; sizeBytes: number }> {
  const key = `media/${randomUUID()}.mp4`;
  return keep(services, key, source, (size) => measure(services.files, key, size));
}

export async function takeInPicture(
  services: Services,
  source: Readable | Buffer,
): Promise<{ key: string }> {
  const sent = Buffer.isBuffer(source) ? source : await buffer(source);
  const { bytes, extension } = await preparePicture(sent);
  return keep(services, `pictures/${randomUUID()}.${extension}`, bytes, async () => ({}));
}
