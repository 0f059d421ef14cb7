import { createCanvas } from '@napi-rs/canvas';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { drawVideoFrame, VIDEO } from '../art/scene';
import { holding, moving } from '../figure/skeleton';
import type { Clip } from './timeline';
import { CACHE, ffmpeg, fingerprint, MP4 } from './tools';

const FPS = 20;
/** Shorter pauses stay still. */
const SHORTEST_BREATH_SEC = 4;
const BREATH_DEPTHS = 16;

const ENCODING = [
  `-f rawvideo -pix_fmt rgba -s ${VIDEO.width}x${VIDEO.height} -r ${FPS} -i -`,
  '-vf scale=out_color_matrix=bt709 -pix_fmt yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
  '-c:v libx264 -preset fast -tune animation -crf 30.5 -bf 8 -level 3.1 -threads 1',
  // Clips are joined without encoding again, so they need the same headers and no encoder notes.
  '-x264-params stitchable=1:scenecut=0 -bsf:v filter_units=remove_types=6 -f mp4',
].flatMap((options) => options.split(' '));

/** Changes whenever the drawing code does, which retires the cached clips. */
const LOOK = fingerprint([
  ENCODING,
  ['../art/', '../figure/'].map((path) => {
    const folder = new URL(path, import.meta.url);
    return readdirSync(folder).map((file) => readFileSync(new URL(file, folder), 'utf8'));
  }),
]);

function* framesOf({ setting, from, moves }: Clip): Generator<Buffer> {
  const canvas = createCanvas(VIDEO.width, VIDEO.height);
  const draw = (skeleton: ReturnType<typeof holding>): Buffer => {
    drawVideoFrame(canvas.getContext('2d'), skeleton, setting);
    return Buffer.from(canvas.data());
  };
  let pose = from;
  for (const { to, sec } of moves) {
    const count = Math.round(sec * FPS);
    const stays = fingerprint(to) === fingerprint(pose);
    const stills: Buffer[] = [];
    for (let frame = 0; frame < count; frame++) {
      const breath = sec < SHORTEST_BREATH_SEC ? 0 : Math.sin((Math.PI * frame) / count) ** 2;
      const depth = Math.round(breath * BREATH_DEPTHS);
      yield stays
        ? (stills[depth] ??= draw(holding(pose, depth / BREATH_DEPTHS)))
        : draw(moving(pose, to, frame / count));
    }
    pose = to;
  }
}

async function encodeClip(clip: Clip): Promise<string> {
  const path = `${CACHE}/${fingerprint([LOOK, clip])}.mp4`;
  if (existsSync(path)) return path;
  const unfinished = `${path}.${process.pid}`;
  const encoding = ffmpeg(ENCODING, unfinished);
  if (encoding.child.stdin) await pipeline(framesOf(clip), encoding.child.stdin);
  await encoding;
  await rename(unfinished, path);
  return path;
}

export async function writeVideo(clips: Clip[], soundPath: string, path: string): Promise<void> {
  const list = `${soundPath}.txt`;
  const entries = [];
  for (const clip of clips) entries.push(`file '${await encodeClip(clip)}'\n`);
  await writeFile(list, entries);
  const joined = '-f concat -safe 0 -auto_convert 0 -i'.split(' ');
  await ffmpeg(joined, list, ['-i', soundPath, '-c', 'copy'], MP4, path);
}
