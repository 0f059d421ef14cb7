import { MAX_VOICE_SEC } from '@respite/core/chat/message';
import { formatOf, type Voice } from './voice.types';

const CACHE = 'voice';
const SAMPLE_RATE = 16_000;

const keyOf = (name: string): string => `/voice/${name}`;

/** 16-bit mono. Typed arrays are little-endian on every platform with a browser, as WAV is. */
function wavOf(samples: Float32Array): Blob {
  const pcm = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff);
  const u32 = (...values: number[]) => Uint32Array.from(values);
  const u16 = (...values: number[]) => Uint16Array.from(values);
  const format = [u32(16), u16(1, 1), u32(SAMPLE_RATE, SAMPLE_RATE * 2), u16(2, 16)];
  const parts = [
    'RIFF',
    u32(36 + pcm.byteLength),
    'WAVEfmt ',
    ...format,
    'data',
    u32(pcm.byteLength),
    pcm,
  ];
  return new Blob(parts, { type: 'audio/wav' });
}

export const voice: Voice = {
  async record(name) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    return {
      // MediaRecorder makes Opus, which an iPhone may not play.
      async stop() {
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
        const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
        const sound = await decoder.decodeAudioData(await (await recorded).arrayBuffer());
        const samples = sound.getChannelData(0).subarray(0, MAX_VOICE_SEC * SAMPLE_RATE);
        await (await caches.open(CACHE)).put(keyOf(name), new Response(wavOf(samples)));
        return samples.length / SAMPLE_RATE;
      },
    };
  },

  async read(name) {
    const stored = await caches.match(keyOf(name), { cacheName: CACHE });
    if (!stored) throw new Error('The clip is no longer stored.');
    return stored.arrayBuffer();
  },

  remove: async (name) => void (await (await caches.open(CACHE)).delete(keyOf(name))),

  removeAll: async () => void (await caches.delete(CACHE)),

  async play(clip, { onProgress, onEnd }) {
    const type = `audio/${formatOf(clip)}`;
    const sound = new Audio(URL.createObjectURL(new Blob([clip], { type })));
    sound.ontimeupdate = () => sound.paused || onProgress(sound.currentTime);
    sound.onended = onEnd;
    await sound.play();
    return () => {
      sound.pause();
      URL.revokeObjectURL(sound.src);
    };
  },
};
