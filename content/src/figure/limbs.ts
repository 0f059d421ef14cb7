import type { Arm, Leg, Pose } from './pose';
import * as v from './space';
import type { Frame, Vec } from './space';
import type { Trunk } from './trunk';

export const LEG = { upper: 43, lower: 41, jointRadius: 5, endRadius: 3.4 };
export const ARM = { upper: 28, lower: 25, jointRadius: 3.2, endRadius: 2.8 };
const HAND_LENGTH = 15;
/** From the ankle, in the foot's directions. */
export const HEEL = { at: [-2.4, -3.8, 0], radius: 3.2 } as const;
export const BALL = { at: [12, -4.8, 0], radius: 2.2 } as const;

const RESTING_ELBOW: Vec = [-0.8, -0.3, 0.5];

/** 1 on the left, -1 on the right. */
type Sign = 1 | -1;

export interface Limb {
  root: Vec;
  joint: Vec;
  end: Vec;
  /** The way that the knee or elbow points. */
  bend: Vec;
  /** How far the hand or foot is from a place on the floor that it should reach. */
  shortfall: Vec;
}
export type PlacedLeg = Limb & { foot: Frame };
export type PlacedArm = Limb & { fingertips: Vec };

/** A limb on its way from one description to another. */
export interface Change<Part> {
  from: Part;
  to: Part;
  t: number;
}

const outward = ([x, y, z]: Vec, sign: Sign): Vec => [x, y, z * sign];
const staysDown = ({ from, to }: Change<Arm | Leg>): boolean =>
  from.on === 'floor' && to.on === 'floor';

/** Two bones that meet at a hinge, which can only open towards `hint`. */
function hinge(bones: typeof LEG, root: Vec, goal: Vec, hint: Vec): Limb {
  const { upper, lower } = bones;
  const axis = v.direction(root, goal);
  const span = v.clamp(v.distance(root, goal), (upper + lower) / 5, upper + lower - 0.05);
  const run = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
  const bend = v.across(axis, hint);
  const end = v.add(root, axis, span);
  const joint = v.add(v.add(root, axis, run), bend, Math.sqrt(upper ** 2 - run ** 2));
  return { root, joint, end, bend, shortfall: v.sub(goal, end) };
}

/** Between two places on the floor, a limb lifts and steps. Anywhere else, it swings. */
function travel(change: Change<Arm | Leg>, root: Vec, from: Vec, to: Vec): Vec {
  const { t } = change;
  if (!staysDown(change)) return v.add(root, v.swing(v.sub(from, root), v.sub(to, root), t));
  const lift = Math.min(7, v.distance(change.from.at, change.to.at) / 5);
  return v.add(v.between(from, to, t), v.ROOM.up, lift * Math.sin(Math.PI * t));
}

function bendLeg(hips: Frame, root: Vec, ankle: Vec, turnout: number, sign: Sign): Limb {
  const axis = v.direction(root, ankle);
  const ahead = v.unit(v.cross(hips.left, axis));
  return hinge(LEG, root, ankle, v.rotate(ahead, v.cross(axis, ahead), turnout * sign));
}

function footGoal(leg: Leg, hips: Frame, root: Vec, sign: Sign): Frame {
  const { point = 0, turnout = 0 } = leg;
  const at = outward(leg.at, sign);
  if (leg.on === 'floor') {
    const sole = v.turn(v.turn(v.ROOM, [0, 0, turnout * sign]), [point, 0, 0]);
    return { ...sole, at: v.sub(v.atLeast(at, BALL.radius), v.along(sole, BALL.at)) };
  }
  const ankle = leg.on === 'hip' ? v.add(root, at) : at;
  const { joint, end, bend } = bendLeg(hips, root, ankle, turnout, sign);
  const up = v.direction(end, joint);
  const left = v.cross(bend, v.direction(end, root));
  return v.turn({ at: ankle, forward: v.cross(up, left), up, left }, [point, 0, 0]);
}

export function placeLeg(change: Change<Leg>, { hips }: Trunk, sign: Sign): PlacedLeg {
  const root = v.place(hips, [0, 0, 8.4 * sign]);
  const from = footGoal(change.from, hips, root, sign);
  const to = footGoal(change.to, hips, root, sign);
  const forward = v.swing(from.forward, to.forward, change.t);
  const left = v.across(forward, v.swing(from.left, to.left, change.t));
  const sole = { ...v.ROOM, forward, left, up: v.cross(left, forward) };
  const clearance = [HEEL, BALL].map(({ at, radius }) => radius - v.along(sole, at)[1]);
  const ankle = v.atLeast(
    travel(change, root, from.at, to.at),
    Math.max(LEG.endRadius, ...clearance),
  );
  const turnout = v.mix(change.from.turnout ?? 0, change.to.turnout ?? 0, change.t);
  const limb = bendLeg(hips, root, ankle, turnout, sign);
  const shortfall = staysDown(change) ? limb.shortfall : v.ROOM.at;
  return { ...limb, shortfall, foot: { ...sole, at: limb.end } };
}

/** `legs` has this arm's own side first. */
export function placeArm(
  change: Change<Arm>,
  { hips, chest, head }: Trunk,
  [leg, otherLeg]: readonly [Limb, Limb],
  shrug: Pose['shrug'],
  sign: Sign,
): PlacedArm {
  const { from, to, t } = change;
  const root = v.place(chest, outward(v.add([-0.6, -6, 14.2], shrug), sign));
  const level = (at: Vec): Frame => ({ ...v.ROOM, at });
  const anchors: Record<Arm['on'], Frame> = {
    floor: level([0, ARM.endRadius, 0]),
    room: v.ROOM,
    shoulder: level(root),
    knee: level(leg.joint),
    otherKnee: level(otherLeg.joint),
    ankle: level(leg.end),
    hips,
    chest,
    head,
  };
  const goal = (arm: Arm): Vec => v.place(anchors[arm.on], outward(arm.at, sign));
  const wrist = v.atLeast(travel(change, root, goal(from), goal(to)), ARM.endRadius);
  const elbow = v.swing(from.elbow ?? RESTING_ELBOW, to.elbow ?? RESTING_ELBOW, t);

  let limb = hinge(ARM, root, wrist, v.along(chest, outward(elbow, sign)));
  // An elbow that meets the floor slides outward along it.
  const escape = v.along(chest, [0, 0, sign]);
  for (let tries = 0; limb.joint[1] < ARM.jointRadius && tries < 200; tries++) {
    limb = hinge(ARM, root, wrist, v.add(limb.bend, v.add(escape, v.ROOM.up), 0.02));
  }

  const forearm = v.direction(limb.joint, limb.end);
  const fingers = (arm: Arm): Vec => (arm.fingers ? v.unit(outward(arm.fingers, sign)) : forearm);
  const tips = v.add(limb.end, v.swing(fingers(from), fingers(to), t), HAND_LENGTH);
  const shortfall = staysDown(change) ? limb.shortfall : v.ROOM.at;
  return { ...limb, shortfall, fingertips: v.atLeast(tips, 1.5) };
}
