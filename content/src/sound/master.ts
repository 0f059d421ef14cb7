import { rm, writeFile } from 'node:fs/promises';
import type { Line } from '../render/timeline';
import { CACHE, ffmpeg, MP4 } from '../render/tools';
import { chime, mixIn, silence } from './synth';
import { SAMPLE_RATE, speechOf } from './voice';

const TARGET_LUFS = -20;
export const BELL_SEC = 5;

/** The voice between two soft bells. Pauses stay digitally silent, which costs almost no bytes. */
export function spokenTrack(lines: Line[], durationSec: number, bells = true): Float32Array {
  const track = silence(durationSec);
  for (const { text, startSec } of lines) mixIn(track, speechOf(text), startSec);
  const bell = chime(392, BELL_SEC, [
    [1, 0.06],
    [1.004, 0.03],
    [2.76, 0.015],
  ]);
  for (const atSec of bells ? [0.2, durationSec - BELL_SEC] : []) mixIn(track, bell, atSec);
  return track;
}

/** How many decibels short of the target a sound is. */
async function shortfall(input: string[], filters: string[]): Promise<number> {
  const meter = [...filters, 'ebur128=framelog=verbose'].join();
  const { stderr } = await ffmpeg(input, ['-af', meter, '-f', 'null', '-']);
  return TARGET_LUFS - Number(/I:\s+(\S+) LUFS/.exec(String(stderr))?.[1]);
}

/** Encodes a track as AAC, at the library's one loudness. */
export async function writeSound(track: Float32Array, path: string): Promise<void> {
  const raw = `${CACHE}/track-${process.pid}.f32`;
  await writeFile(raw, track);
  const input = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-i', raw];
  const tone = 'highpass=f=60,lowpass=f=9000';
  const encode = (gain: number): Promise<unknown> => {
    const level = `volume=${gain}dB,alimiter=limit=0.75:level=false:latency=true`;
    return ffmpeg(input, ['-af', `${tone},${level}`, '-ar', '24000', '-b:a', '32k'], MP4, path);
  };
  const gain = await shortfall(input, [tone]);
  await encode(gain);
  // At this bit rate, AAC makes noise such as rain up to a decibel louder.
  const drift = await shortfall(['-i', path], []);
  if (Math.abs(drift) > 0.3) await encode(gain + drift);
  await rm(raw);
}
