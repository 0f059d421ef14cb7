/** Centimetres: forward, up, and to the figure's left. The floor is at height 0. */
export type Vec = readonly [x: number, y: number, z: number];

/** Degrees: bend forward, lean left, twist left, applied in that order. */
export type Angles = readonly [bend: number, lean: number, twist: number];

/** A place in the room with its own three directions. */
export interface Frame {
  at: Vec;
  forward: Vec;
  up: Vec;
  left: Vec;
}

export const ROOM: Frame = { at: [0, 0, 0], forward: [1, 0, 0], up: [0, 1, 0], left: [0, 0, 1] };

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const clamp = (value: number, low = 0, high = 1): number =>
  Math.min(high, Math.max(low, value));
export const mix = (a: number, b: number, t: number): number => a + (b - a) * t;
export const ease = (t: number): number => (1 - Math.cos(Math.PI * clamp(t))) / 2;

/** `a` plus `times` of `b`. */
export const add = (a: Vec, b: Vec, times = 1): Vec => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
export const sub = (a: Vec, b: Vec): Vec => add(a, b, -1);
export const scale = (a: Vec, times: number): Vec => add(ROOM.at, a, times);
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const length = (a: Vec): number => Math.sqrt(dot(a, a));
export const distance = (a: Vec, b: Vec): number => length(sub(a, b));
export const unit = (a: Vec): Vec => scale(a, 1 / length(a));
export const direction = (from: Vec, to: Vec): Vec => unit(sub(to, from));
export const between = (a: Vec, b: Vec, t: number): Vec => add(a, sub(b, a), t);
export const atLeast = ([x, y, z]: Vec, height: number): Vec => [x, Math.max(y, height), z];

/** The direction at right angles to the unit vector `axis` that is nearest to `hint`. */
export const across = (axis: Vec, hint: Vec): Vec => unit(add(hint, axis, -dot(hint, axis)));

export const degreesBetween = (a: Vec, b: Vec): number =>
  Math.acos(clamp(dot(unit(a), unit(b)), -1, 1)) / radians(1);

/** Turns `a` towards `b`, which is at right angles to it. */
export const rotate = (a: Vec, b: Vec, degrees: number): Vec =>
  add(scale(a, Math.cos(radians(degrees))), b, Math.sin(radians(degrees)));

/** Goes from `a` to `b` along an arc, as a limb does. */
export function swing(a: Vec, b: Vec, t: number): Vec {
  const angle = degreesBetween(a, b);
  if (angle < 0.01) return between(a, b, t);
  return scale(rotate(unit(a), across(unit(a), b), angle * t), mix(length(a), length(b), t));
}

export function turn(frame: Frame, [bend, lean, twist]: Angles): Frame {
  const bentUp = rotate(frame.up, frame.forward, bend);
  const forward = rotate(frame.forward, frame.up, -bend);
  const left = rotate(frame.left, bentUp, -lean);
  return {
    at: frame.at,
    forward: rotate(forward, left, twist),
    up: rotate(bentUp, frame.left, lean),
    left: rotate(left, forward, -twist),
  };
}

/** A frame's own direction, as a direction in the room. */
export const along = (frame: Frame, [x, y, z]: Vec): Vec =>
  add(add(scale(frame.forward, x), frame.up, y), frame.left, z);

export const place = (frame: Frame, offset: Vec): Vec => add(frame.at, along(frame, offset));

export const shift = (frame: Frame, offset: Vec): Frame => ({ ...frame, at: place(frame, offset) });

/** `count` + 1 even steps from 0 to 1. */
export const steps = (count: number): number[] =>
  Array.from({ length: count + 1 }, (_, index) => index / count);
