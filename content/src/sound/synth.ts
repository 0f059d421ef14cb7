import { SAMPLE_RATE } from './voice';

export const silence = (sec: number): Float32Array =>
  new Float32Array(Math.round(sec * SAMPLE_RATE));

/** `wave` is given the time in seconds, once for each sample in order. */
export const synthesize = (sec: number, wave: (time: number) => number): Float32Array =>
  silence(sec).map((_, index) => wave(index / SAMPLE_RATE));

export const sine = (hertz: number, time: number): number => Math.sin(2 * Math.PI * hertz * time);

/** Whatever runs past the end carries on at the start, so that a track loops without a seam. */
export function mixIn(track: Float32Array, sound: Float32Array, atSec: number, gain = 1): void {
  const start = Math.round(atSec * SAMPLE_RATE);
  sound.forEach((sample, offset) => {
    const index = (start + offset) % track.length;
    track[index] = (track[index] ?? 0) + sample * gain;
  });
}

/** A struck tone. Each partial is a multiple of the pitch with its share of the sound. */
export function chime(hertz: number, sec: number, partials: [number, number][]): Float32Array {
  return synthesize(sec, (time) => {
    const ringing = partials.reduce(
      (sum, [multiple, share]) =>
        sum + share * sine(hertz * multiple, time) * Math.exp((-3 * multiple * time) / sec),
      0,
    );
    return ringing * Math.min(1, time / 0.02) * (1 - time / sec);
  });
}

/** The same numbers from 0 to 1 on every run. */
export function seeded(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}
