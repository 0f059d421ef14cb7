import { interpolateBasis } from 'd3-interpolate';
import type { Pose } from './pose';
import { place, ROOM, scale, shift, steps, turn, type Frame, type Vec } from './space';

export const HEAD_RADIUS = 9.7;

const SLICE = 2;
const SLICES_BELOW_HIPS = 5;
const SPINE_SLICES = 26;
const SLICES = SLICES_BELOW_HIPS + SPINE_SLICES + 1;

// The outline from the seat to the base of the neck, in centimetres from the spine.
const WIDTH = interpolateBasis([3, 15, 17.6, 16.4, 13.8, 11.4, 11.8, 13, 14, 14, 15.6, 15.6, 4]);
const FRONT = interpolateBasis([2, 7, 8.6, 8.8, 8.6, 7.8, 8, 9, 13.4, 11.4, 7.6, 4.6, 3.4]);
const BACK = interpolateBasis([5, 11.6, 12.6, 10.8, 7.8, 6.4, 7, 8, 8.8, 9.2, 8.6, 6.6, 3.8]);

const AROUND = steps(20)
  .slice(1)
  .map((t) => [Math.cos(2 * Math.PI * t), Math.sin(2 * Math.PI * t)] as const);

export interface Trunk {
  hips: Frame;
  /** At the base of the neck. */
  chest: Frame;
  head: Frame;
  /** Cross-sections from the seat upward. */
  rings: Vec[][];
}

function ring(frame: Frame, height: number, breath: number): Vec[] {
  const swell = breath * Math.exp(-(((height - 0.58) / 0.22) ** 2));
  const [width, front, back] = [WIDTH(height), FRONT(height), BACK(height)];
  return AROUND.map(([x, z]) =>
    place(frame, [x * (x > 0 ? front + 1.5 * swell : back + 0.6 * swell), 0, z * (width + swell)]),
  );
}

/** `breath` runs from 0, empty, to 1, full. */
export function buildTrunk(pose: Pose, breath: number): Trunk {
  const hips = turn({ ...ROOM, at: pose.hips }, pose.tilt);
  const curve = scale(pose.spine, 1 / SPINE_SLICES);
  let slice = shift(hips, [0, -SLICE * (SLICES_BELOW_HIPS + 1), 0]);
  const rings = steps(SLICES).map((height, index) => {
    slice = shift(index > SLICES_BELOW_HIPS + 1 ? turn(slice, curve) : slice, [0, SLICE, 0]);
    return ring(slice, height, breath);
  });
  const chest = shift(slice, [0, -SLICE, 0]);
  const nod = scale(pose.head, 0.5);
  const head = shift(turn(shift(turn(chest, nod), [0.6, 7, 0]), nod), [1, 9, 0]);
  return { hips, chest, head, rings };
}
