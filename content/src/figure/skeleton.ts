import {
  LEG,
  placeArm,
  placeLeg,
  type Change,
  type Limb,
  type PlacedArm,
  type PlacedLeg,
} from './limbs';
import type { Arm, Camera, Leg, Pair, Pose } from './pose';
import {
  add,
  between,
  cross,
  distance,
  direction,
  dot,
  ease,
  length,
  mix,
  ROOM,
  type Vec,
} from './space';
import { buildTrunk, HEAD_RADIUS, type Trunk } from './trunk';

export interface Skeleton extends Trunk, Camera {
  arms: Pair<PlacedArm>;
  legs: Pair<PlacedLeg>;
}

type Seat = Pick<Pose, 'hips' | 'tilt'>;

/** When both hands or both feet change their place on the floor, they go one after the other. */
function inTurn<Part extends Arm | Leg>(
  from: Pair<Part>,
  to: Pair<Part>,
  progress: number,
): Pair<Change<Part>> {
  const stepping = ([0, 1] as const).every(
    (side) =>
      from[side].on === 'floor' &&
      to[side].on === 'floor' &&
      distance(from[side].at, to[side].at) > 12,
  );
  const wait = stepping ? 0.45 : 0;
  return [
    { from: from[0], to: to[0], t: ease(progress / (1 - wait)) },
    { from: from[1], to: to[1], t: ease((progress - wait) / (1 - wait)) },
  ];
}

function assemble(from: Pose, to: Pose, progress: number, seat: Seat, breath: number): Skeleton {
  const t = ease(progress);
  const blend = (part: 'spine' | 'head' | 'shrug'): Vec => between(from[part], to[part], t);
  const trunk = buildTrunk({ ...to, ...seat, spine: blend('spine'), head: blend('head') }, breath);
  const [leftLeg, rightLeg] = inTurn(from.legs, to.legs, progress);
  const [leftArm, rightArm] = inTurn(from.arms, to.arms, progress);
  const legs = [placeLeg(leftLeg, trunk, 1), placeLeg(rightLeg, trunk, -1)] as const;
  const arms = [
    placeArm(leftArm, trunk, legs, blend('shrug'), 1),
    placeArm(rightArm, trunk, [legs[1], legs[0]], blend('shrug'), -1),
  ] as const;
  const camera = (part: keyof Camera): number => mix(from[part], to[part], t);
  return {
    ...trunk,
    arms,
    legs,
    view: camera('view'),
    pitch: camera('pitch'),
    zoom: camera('zoom'),
  };
}

/** How far the trunk, head or a knee is below the floor. Negative when all are above it. */
export function sinkage({ rings, head, legs }: Skeleton): number {
  return -Math.min(
    ...rings.map((ring) => Math.min(...ring.map(([, height]) => height))),
    head.at[1] - HEAD_RADIUS,
    ...legs.map(({ joint }) => joint[1] - LEG.jointRadius),
  );
}

/** Moves and tips the hips until pinned hands and feet reach, and nothing is in the floor. */
function settle(from: Pose, to: Pose, progress: number, start: Seat): Seat {
  const shortfallOf = ([left, right]: Pair<Limb>): Vec => add(left.shortfall, right.shortfall);
  let seat = start;
  for (let round = 0; round < 100; round++) {
    const skeleton = assemble(from, to, progress, seat, 0);
    const [arms, legs] = [shortfallOf(skeleton.arms), shortfallOf(skeleton.legs)];
    const sunk = Math.max(0, sinkage(skeleton));
    if (length(arms) + length(legs) + sunk < 0.01) break;
    const bend = 0.35 * dot(arms, cross(direction(seat.hips, skeleton.chest.at), ROOM.left));
    seat = {
      hips: add(add(add(seat.hips, legs, 0.45), arms, 0.2), ROOM.up, sunk),
      tilt: add(seat.tilt, [bend, 0, 0]),
    };
  }
  return seat;
}

const seats = new WeakMap<Pose, Seat>();

function seatOf(pose: Pose): Seat {
  const seat = seats.get(pose) ?? settle(pose, pose, 0, { hips: pose.hips, tilt: pose.tilt });
  seats.set(pose, seat);
  return seat;
}

/** The body `progress` of the way from one pose to the next. */
export function moving(from: Pose, to: Pose, progress: number): Skeleton {
  const blend = (part: keyof Seat): Vec =>
    between(seatOf(from)[part], seatOf(to)[part], ease(progress));
  const seat = settle(from, to, progress, { hips: blend('hips'), tilt: blend('tilt') });
  return assemble(from, to, progress, seat, 0);
}

export function holding(pose: Pose, breath = 0): Skeleton {
  return assemble(pose, pose, 0, seatOf(pose), breath);
}
