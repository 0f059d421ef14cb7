import { existsSync, readFileSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { SpeechLength } from '../render/timeline';
import { CACHE, fingerprint, run } from '../render/tools';

/** The voice's own rate, which every other sound follows. */
export const SAMPLE_RATE = 32_000;

/** Slower than the voice's default, as a teacher speaks, and with clearer formants. */
const SETUP = `(voice_cmu_us_slt_arctic_hts)
(set! hts_engine_params (append hts_engine_params '(("-r" 0.82) ("-b" 0.15))))
`;

const pathOf = (sentence: string): string => `${CACHE}/${fingerprint([SETUP, sentence])}.pcm`;

/** Has Festival say, in one run, whichever sentences are not cached yet. */
export async function record(sentences: string[]): Promise<void> {
  const commands = [...new Set(sentences)]
    .filter((sentence) => !existsSync(pathOf(sentence)))
    .map((sentence) => [sentence, pathOf(sentence)].map((text) => JSON.stringify(text)))
    .map(([text, path]) => `(utt.save.wave (utt.synth (Utterance Text ${text})) ${path} 'raw)\n`);
  const script = `${CACHE}/speech-${process.pid}.scm`;
  await writeFile(script, [SETUP, ...commands]);
  await run('festival', ['--batch', script]);
}

export const speechLength: SpeechLength = (sentence) =>
  statSync(pathOf(sentence)).size / Int16Array.BYTES_PER_ELEMENT / SAMPLE_RATE;

export function speechOf(sentence: string): Float32Array {
  const samples = new Int16Array(new Uint8Array(readFileSync(pathOf(sentence))).buffer);
  return Float32Array.from(samples, (sample) => sample / 2 ** 15);
}
