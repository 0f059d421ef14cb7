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

/** Encodes a track as AAC, at the library's one loudness. */
export async function writeSound(track: Float32Array, path: string): Promise<void> {
  const raw = `${CACHE}/track-${process.pid}.f32`;
  await writeFile(raw, track);
  const input = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-i', raw];
  const tone = 'highpass=f=60,lowpass=f=9000';
  const { stderr } = await ffmpeg(input, [
    '-af',
    `${tone},ebur128=framelog=verbose`,
    '-f',
    'null',
    '-',
  ]);
  const loudness = Number(/I:\s+(\S+) LUFS/.exec(String(stderr))?.[1]);
  const level = `volume=${TARGET_LUFS - loudness}dB,alimiter=limit=0.75:level=false:latency=true`;
  await ffmpeg(input, ['-af', `${tone},${level}`, '-ar', '24000', '-b:a', '32k'], MP4, path);
  await rm(raw);
}
