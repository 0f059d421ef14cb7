import { radians, type Angles, type Vec } from './space';

// A pose says where hands and feet go, and the skeleton works out elbows and knees. In a limb,
// z means "outward", so that one description serves either side.

export interface Arm {
  /**
   * What the wrist is placed from. A hand on the floor bears weight and stays pinned. Offsets from
   * the hips, chest and head turn with them; the others keep the room's directions.
   */
  on: 'floor' | 'room' | 'shoulder' | 'hips' | 'chest' | 'head' | 'knee' | 'otherKnee' | 'ankle';
  at: Vec;
  /** Where the elbow points, in the chest's directions. */
  elbow?: Vec;
  /** Where the fingers point, when not along the forearm. */
  fingers?: Vec;
}

export interface Leg {
  /** On the floor, `at` is the ball of the foot. Otherwise it is the ankle. */
  on: 'floor' | 'room' | 'hip';
  at: Vec;
  /** Degrees that the heel is lifted or, off the floor, that the toes are pointed. */
  point?: number;
  /** Degrees that the knee, and a foot on the floor, turn outward. */
  turnout?: number;
}

export type Pair<Item> = readonly [left: Item, right: Item];

export type Camera = Pick<Pose, 'view' | 'pitch' | 'zoom'>;

export interface Pose {
  /** Approximate: the skeleton moves them until the body rests on the floor. */
  hips: Vec;
  tilt: Angles;
  spine: Angles;
  head: Angles;
  /** How far the shoulders move from their resting place. */
  shrug: Vec;
  arms: Pair<Arm>;
  legs: Pair<Leg>;
  /** Where the camera stands: 0 at the side, 90 in front. */
  view: number;
  /** Degrees that the camera looks down. */
  pitch: number;
  zoom: number;
}

export const both = <Limb>(limb: Limb): Pair<Limb> => [limb, limb];

export const vary = (base: Pose, changes: Partial<Pose>): Pose => ({ ...base, ...changes });

function aim(lift: number, outward: number, reach: number): Vec {
  const level = reach * Math.sin(radians(lift));
  return [
    level * Math.cos(radians(outward)),
    -reach * Math.cos(radians(lift)),
    level * Math.sin(radians(outward)),
  ];
}

/** A free arm. `lift` is 0 down, 90 level, 180 up; `outward` is 0 ahead, 90 to the side. */
export const arm = (lift: number, outward = 0, reach = 52.7): Arm => ({
  on: 'shoulder',
  at: aim(lift, outward, reach),
});

/** A free leg, aimed as an arm is. A shorter reach bends the knee. */
export const leg = (lift: number, outward = 0, reach = 83, point = 35): Leg => ({
  on: 'hip',
  at: aim(lift, outward, reach),
  point,
});

export const palm = (x: number, z = 17, elbow: Vec = [-0.4, -1, 0.35]): Arm => ({
  on: 'floor',
  at: [x, 0, z],
  elbow,
  fingers: [1, 0, 0],
});

export const foot = (x: number, z = 9, point = 0, turnout = 0): Leg => ({
  on: 'floor',
  at: [x, 0, z],
  point,
  turnout,
});

const flip = ([bend, lean, twist]: Angles): Angles => [bend, -lean, -twist];

/** The same pose on the other side. */
export function mirror(pose: Pose): Pose {
  const { hips, tilt, spine, head, arms, legs } = pose;
  return vary(pose, {
    hips: [hips[0], hips[1], -hips[2]],
    tilt: flip(tilt),
    spine: flip(spine),
    head: flip(head),
    arms: [arms[1], arms[0]],
    legs: [legs[1], legs[0]],
  });
}
