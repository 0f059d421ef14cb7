import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Skeleton } from '../figure/skeleton';
import { place, steps, type Vec } from '../figure/space';
import { bodyLayers } from './body';
import { PALETTE } from './palette';
import { Pen, type Layer, type Point } from './pen';

/** What the figure practises on. */
export type Setting = 'mat' | 'floor' | 'chair';

export const VIDEO = { width: 1280, height: 720, floor: 622, pixelsPerCm: 2.7 };
const MAT_RADIUS = 112;
const SEAT = { back: -56, front: -18, halfWidth: 21, height: 41 };

const disc = (x: number, z: number, radius: number, height = 0): Vec[] =>
  steps(Math.ceil(radius) + 8).map((t) => [
    x + radius * Math.cos(2 * Math.PI * t),
    height,
    z + radius * Math.sin(2 * Math.PI * t),
  ]);

function chairLayer(pen: Pen): Layer {
  const { back, front, halfWidth, height } = SEAT;
  const [shade, light] = PALETTE.chair;
  const board = (corners: Point[]): void => {
    const edge = (z: number): Vec[] => corners.map(([x, y]) => [x, y, z]);
    const outline = [...edge(halfWidth), ...edge(-halfWidth).reverse()];
    pen.solids([outline], light);
    pen.line([...outline, ...outline], 3.6, light);
  };
  return {
    depth: -Infinity,
    draw() {
      for (const z of [halfWidth - 2, 2 - halfWidth]) {
        pen.line(
          [
            [front + 1, 1, z],
            [front - 2, height, z],
          ],
          2.8,
          shade,
        );
        pen.line(
          [
            [back - 4, 1, z],
            [back, height, z],
            [back - 5, 84, z],
          ],
          2.8,
          shade,
        );
      }
      board([
        [back, height],
        [front, height],
      ]);
      board([
        [back - 3, 68],
        [back - 5, 85],
      ]);
    },
  };
}

export function drawFigure(pen: Pen, skeleton: Skeleton, setting: Setting): void {
  const { hips, head, arms, legs } = skeleton;
  const shadow = (size: number, ...ends: Vec[]): Vec[] =>
    ends.flatMap(([x, y, z]) => disc(x, z, size * (1 - Math.min(y, 100) / 250)));
  pen.solids(
    [
      shadow(22, hips.at, head.at),
      ...legs.map(({ root, joint, foot }) => shadow(14, root, joint, place(foot, [7, 0, 0]))),
      ...arms.map(({ root, joint, fingertips }) => shadow(8, root, joint, fingertips)),
    ],
    PALETTE.shadow,
  );
  const layers = [...bodyLayers(pen, skeleton), ...(setting === 'chair' ? [chairLayer(pen)] : [])];
  for (const { draw } of layers.sort((a, b) => a.depth - b.depth)) draw();
}

export function fillCircle(
  context: SKRSContext2D,
  x: number,
  y: number,
  radius: number,
  colour: string,
): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = colour;
  context.fill();
}

/** The mat is round, so that it looks the same wherever the camera stands. */
export function drawVideoFrame(context: SKRSContext2D, skeleton: Skeleton, setting: Setting): void {
  const { width, height, floor, pixelsPerCm } = VIDEO;
  context.reset();
  context.fillStyle = PALETTE.wall;
  context.fillRect(0, 0, width, height);
  fillCircle(context, width / 2, 350, 310, PALETTE.halo);
  context.translate(width / 2, floor - 7 * skeleton.pitch);
  context.scale(pixelsPerCm * skeleton.zoom, pixelsPerCm * skeleton.zoom);
  const still = new Pen(context, { ...skeleton, view: 0 });
  if (setting === 'mat') still.solids([disc(0, 0, MAT_RADIUS, -1.6)], PALETTE.matEdge);
  still.solids([disc(0, 0, MAT_RADIUS)], setting === 'mat' ? PALETTE.mat : PALETTE.floor);
  drawFigure(new Pen(context, skeleton), skeleton, setting);
}
