import { LEG, placeArm, placeLeg, type Change, type PlacedArm, type PlacedLeg } from './limbs';
import type { Arm, Camera, Leg, Pair, Pose } from './pose';
import { add, between, distance, ease, length, mix, ROOM, type Vec } from './space';
import { buildTrunk, HEAD_RADIUS, type Trunk } from './trunk';

export interface Skeleton extends Trunk, Camera {
  arms: Pair<PlacedArm>;
  legs: Pair<PlacedLeg>;
}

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

function assemble(from: Pose, to: Pose, progress: number, hips: Vec, breath: number): Skeleton {
  const t = ease(progress);
  const blend = (part: 'tilt' | 'spine' | 'head' | 'shrug'): Vec =>
    between(from[part], to[part], t);
  const trunk = buildTrunk(
    { ...to, hips, tilt: blend('tilt'), spine: blend('spine'), head: blend('head') },
    breath,
  );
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

/** Moves the hips until pinned hands and feet reach their places and nothing is in the floor. */
function settle(from: Pose, to: Pose, progress: number, start: Vec): Vec {
  let hips = start;
  for (let round = 0; round < 60; round++) {
    const skeleton = assemble(from, to, progress, hips, 0);
    const pull = [...skeleton.legs, ...skeleton.arms].reduce(
      (sum, { shortfall }) => add(sum, shortfall, 0.4),
      ROOM.at,
    );
    const correction = add(pull, ROOM.up, Math.max(0, sinkage(skeleton)));
    if (length(correction) < 0.004) break;
    hips = add(hips, correction);
  }
  return hips;
}

const restingHips = new WeakMap<Pose, Vec>();

function hipsOf(pose: Pose): Vec {
  const hips = restingHips.get(pose) ?? settle(pose, pose, 0, pose.hips);
  restingHips.set(pose, hips);
  return hips;
}

/** The body `progress` of the way from one pose to the next. */
export function moving(from: Pose, to: Pose, progress: number): Skeleton {
  const hips = settle(from, to, progress, between(hipsOf(from), hipsOf(to), ease(progress)));
  return assemble(from, to, progress, hips, 0);
}

export function holding(pose: Pose, breath = 0): Skeleton {
  return assemble(pose, pose, 0, hipsOf(pose), breath);
}
