import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

/** One plain 64 × 36 H.264 frame with its parameter sets, and 1,024 samples of AAC silence. */
const FRAME = Buffer.from(
  '000000016742c00ad9047f9f011000000300100000030020f1226480' +
    '0000000168cb83cb20' +
    '000001658884057c46280008034700014ec8e00023432727275d75d75d75d780',
  'hex',
);
const SILENCE = Buffer.from('01182007', 'hex');
const SAMPLE_RATE = 8000;
const SILENCE_SEC = 1024 / SAMPLE_RATE;

export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

export interface TinyMedia {
  durationSec: number;
  mediaType?: 'audio' | 'video';
  startSec?: number;
  /** Where the index goes; at the front unless told. */
  fastStart?: 'in-memory' | 'fragmented' | false;
}

/** A real MP4 that browsers play, of about 100 bytes a second. */
export async function tinyMp4({
  durationSec,
  mediaType = 'video',
  startSec = 0,
  fastStart = 'in-memory',
}: TinyMedia): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart }), target });
  const sound = new EncodedAudioPacketSource('aac');
  const picture = new EncodedVideoPacketSource('avc');
  output.addAudioTrack(sound);
  if (mediaType === 'video') output.addVideoTrack(picture);
  await output.start();

  for (let second = 0; mediaType === 'video' && second < durationSec; second++) {
    await picture.add(new EncodedPacket(FRAME, 'key', startSec + second, 1), {
      decoderConfig: { codec: 'avc1.42c00a', codedWidth: 64, codedHeight: 36 },
    });
  }
  for (let at = 0; (at + 1) * SILENCE_SEC <= durationSec; at++) {
    await sound.add(new EncodedPacket(SILENCE, 'key', startSec + at * SILENCE_SEC, SILENCE_SEC), {
      decoderConfig: {
        codec: 'mp4a.40.2',
        sampleRate: SAMPLE_RATE,
        numberOfChannels: 1,
        description: Buffer.from('1588', 'hex'),
      },
    });
  }
  await output.finalize();
  return Buffer.from(target.buffer!);
}
