import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Output,
  WavOutputFormat,
} from 'mediabunny';

/** 16-bit mono at 8 kHz. Its samples are `content`, over and over. */
export async function wavOf(durationSec: number, content = 'hum'): Promise<ArrayBuffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new WavOutputFormat(), target });
  const sound = new EncodedAudioPacketSource('pcm-s16');
  output.addAudioTrack(sound);
  await output.start();
  const samples = Buffer.alloc(Math.round(durationSec * 8000) * 2, content);
  await sound.add(new EncodedPacket(samples, 'key', 0, durationSec), {
    decoderConfig: { codec: 'pcm-s16', sampleRate: 8000, numberOfChannels: 1 },
  });
  await output.finalize();
  return target.buffer!;
}
