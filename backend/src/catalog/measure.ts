import { buffer } from 'node:stream/consumers';
import { ApiError } from '@respite/core/api/error';
import { MAX_SESSION_SEC } from '@respite/core/catalog/entities';
import {
  CustomSource,
  EncodedPacketSink,
  Input,
  type InputTrack,
  MATROSKA,
  MP3,
  MP4,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';
import type { Files } from '../infra/files/files';

export interface Measures {
  mediaType: 'audio' | 'video';
  durationSec: number;
}

const HOW_TO_EXPORT = 'Export video as MP4 with H.264 and AAC, and sound alone as M4A with AAC.';
/** Baseline, Main and High. Phones cannot decode the 10-bit, 4:2:2 and 4:4:4 profiles. */
const PHONE_PROFILES = /^avc[13]\.(42|4d|58|64)/i;
/** The index of twelve hours of video is a fraction of this. */
const MAX_READ_BYTES = 128 * 1024 ** 2;
const MAX_BOXES = 20_000;
const MAX_LEAD_SEC = 2;
/** Recognised only to be named in the refusal. */
const NAMED_FORMATS = [QTFF, MATROSKA, WEBM, WAVE, MP3];
/** The index, a fragment's index, and the samples. */
const VITAL_BOXES = ['moov', 'moof', 'mdat'];

type Read = (start: number, end: number) => Promise<Buffer>;

const unplayable = (message: string): ApiError => new ApiError(400, 'media_unplayable', message);
const cutShort = (): ApiError =>
  unplayable('This file is cut short or damaged. Export it and upload it again.');

async function checkTrack(track: InputTrack, wanted: 'avc' | 'aac'): Promise<void> {
  const codec = await track.getCodec();
  if (codec !== wanted) {
    const name = codec?.toUpperCase() ?? 'of an unknown kind';
    throw unplayable(`This file's ${track.type} is ${name}. ${HOW_TO_EXPORT}`);
  }
  if (codec === 'avc' && !PHONE_PROFILES.test((await track.getCodecParameterString()) ?? '')) {
    throw unplayable('Phones cannot play this H.264 profile. Export it as 8-bit 4:2:0.');
  }
  // A copy that broke off can have its full size, with zeros for the part that never came.
  const last = await new EncodedPacketSink(track).getPacket(Infinity);
  if (!last?.data.some(Boolean)) throw cutShort();
}

async function checkFormat(input: Input): Promise<void> {
  const format = await input.getFormat().catch(() => undefined);
  if (format === MP4) return;
  const name = format === QTFF ? 'QuickTime (.mov)' : format?.name;
  const found = name ? `This file's format is ${name}.` : 'This is not an MP4 file.';
  throw unplayable(`${found} ${HOW_TO_EXPORT}`);
}

/** The length in the header that opens the index at `offset`. */
async function statedSeconds(read: Read, offset: number): Promise<number> {
  const header = await read(offset + 8, offset + 48);
  if (header.toString('latin1', 4, 8) !== 'mvhd') return Infinity;
  const isWide = header[8] === 1;
  const ticks = isWide ? Number(header.readBigUInt64BE(32)) : header.readUInt32BE(24);
  return ticks / header.readUInt32BE(isWide ? 28 : 20) || Infinity;
}

/**
 * An MP4 is a row of boxes that each state their size, so a cut file ends inside one. Mediabunny
 * would not say so: it measures whatever part is there. Nor does it heed a trimmed end, so this
 * returns the second at which players stop.
 */
async function checkWhole(read: Read, size: number): Promise<number> {
  let endSec = Infinity;
  let offset = 0;
  let hasSamples = false;
  for (let boxes = 0; offset + 8 <= size; boxes++) {
    if (boxes === MAX_BOXES)
      throw unplayable(`This file is in too many fragments. ${HOW_TO_EXPORT}`);
    const header = await read(offset, Math.min(offset + 16, size));
    const stated = header.readUInt32BE();
    // 1 means that a 64-bit size follows the name, and 0 that the box runs to the end.
    const length = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || size - offset;
    const name = header.toString('latin1', 4, 8);
    if (length < 8 || offset + length > size) {
      if (VITAL_BOXES.includes(name)) throw cutShort();
      // Phones and tag editors append notes of their own, which players ignore.
      offset = size;
      break;
    }
    if (name === 'moov') endSec = await statedSeconds(read, offset);
    if (name === 'moof') endSec = Infinity;
    hasSamples ||= name === 'mdat';
    offset += length;
  }
  if (offset !== size || !hasSamples) throw cutShort();
  return endSec;
}

async function inspect(input: Input, endSec: number): Promise<Measures> {
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  if (!video && !audio) throw cutShort();
  if (video) await checkTrack(video, 'avc');
  if (audio) await checkTrack(audio, 'aac');
  const tracks = [video, audio].filter((track) => track !== null);
  // Players disagree on whether a gap counts towards the length, and so towards a completion.
  if ((await input.getFirstTimestamp(tracks)) > MAX_LEAD_SEC) {
    throw unplayable('This recording begins with an empty gap. Export it again without the gap.');
  }
  const seconds = Math.min(endSec, await input.computeDuration(tracks));
  if (!(seconds >= 1 && seconds <= MAX_SESSION_SEC)) {
    throw unplayable(`A recording lasts between 1 second and ${MAX_SESSION_SEC / 3600} hours.`);
  }
  return { mediaType: video ? 'video' : 'audio', durationSec: Math.round(seconds) };
}

/** Reads only a stored file's index and outline, and refuses what a phone could not play. */
export async function measure(files: Files, key: string, size: number): Promise<Measures> {
  let storeFault: unknown;
  const read: Read = async (start, end) => {
    if (end - start > MAX_READ_BYTES) throw cutShort();
    try {
      return await buffer(await files.read(key, { start, end: end - 1 }));
    } catch (error) {
      throw (storeFault = error);
    }
  };
  const source = new CustomSource({
    getSize: () => size,
    read,
    prefetchProfile: 'fileSystem',
    handleUnhandledError: () => {},
  });
  const input = new Input({ source, formats: [MP4, ...NAMED_FORMATS] });
  try {
    await checkFormat(input);
    return await inspect(input, await checkWhole(read, size));
  } catch (error) {
    // A fault of ours must not be blamed on the editor's file.
    throw storeFault ?? (error instanceof ApiError ? error : cutShort());
  } finally {
    input.dispose();
  }
}
