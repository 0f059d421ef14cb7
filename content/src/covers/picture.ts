import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { PALETTE } from '../art/palette';
import { Pen } from '../art/pen';
import { drawFigure, fillCircle, type Setting } from '../art/scene';
import type { Skeleton } from '../figure/skeleton';
import { ROOM, type Vec } from '../figure/space';

const PICTURE = { width: 640, height: 480 };
const CHAIR_BACK: Vec[] = [
  [-52, 75, 20],
  [-52, 75, -20],
];

/** A clear canvas with its origin in the middle, and a pale disc that lifts art off any ground. */
export function pictureCanvas(): Canvas {
  const canvas = createCanvas(PICTURE.width, PICTURE.height);
  const context = canvas.getContext('2d');
  context.translate(PICTURE.width / 2, PICTURE.height / 2);
  fillCircle(context, 0, 0, 226, `${PALETTE.halo}C8`);
  return canvas;
}

export function drawPicture(skeleton: Skeleton, setting: Setting): Canvas {
  const canvas = pictureCanvas();
  const context = canvas.getContext('2d');
  const pen = new Pen(context, skeleton);
  const points = [
    ...extremities(skeleton),
    ...(setting === 'chair' ? CHAIR_BACK : []),
    ROOM.at,
  ].map((at) => pen.project(at));
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, right] = [Math.min(...xs) - 14, Math.max(...xs) + 14];
  const [top, bottom] = [Math.min(...ys) - 14, Math.max(...ys) + 4];
  const size = Math.min(3.5, 436 / Math.hypot(right - left, bottom - top), 396 / (bottom - top));
  context.scale(size, size);
  context.translate(-(left + right) / 2, -(top + bottom) / 2);
  drawFigure(pen, skeleton, setting);
  return canvas;
}

function extremities({ head, hips, arms, legs }: Skeleton): Vec[] {
  return [
    head.at,
    hips.at,
    ...arms.flatMap(({ joint, fingertips }) => [joint, fingertips]),
    ...legs.flatMap(({ joint, end }) => [joint, end]),
  ];
}
