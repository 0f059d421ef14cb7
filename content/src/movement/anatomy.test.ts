import { describe, expect, it } from 'vitest';
import { ARM, BALL, HEEL, LEG } from '../figure/limbs';
import type { Pose } from '../figure/pose';
import { holding, moving, sinkage, type Skeleton } from '../figure/skeleton';
import { cross, degreesBetween, distance, place, steps, sub, type Vec } from '../figure/space';
import { ClassPlan } from '../render/class-plan';
import { fingerprint } from '../render/tools';
import { CLASSES } from '../scripts';

const SAMPLES = 12;

/** Every different move in the library, named after the chapter that first makes it. */
const moves = new Map<string, { name: string; from: Pose; to: Pose }>();
for (const script of CLASSES) {
  const { clips, chapters } = new ClassPlan(script, () => 0);
  let now = 0;
  for (const clip of clips) {
    let { from } = clip;
    for (const { to, sec } of clip.moves) {
      const { title } = chapters.findLast(({ startSec }) => startSec <= now + 0.01)!;
      const key = [from, to].map(fingerprint).sort().join();
      if (!moves.has(key)) moves.set(key, { name: `${title} (${script.key})`, from, to });
      from = to;
      now += sec;
    }
  }
}

const sampled = [...moves.values()].map((move) => ({
  ...move,
  frames: steps(SAMPLES).map((progress) => moving(move.from, move.to, progress)),
}));
type Sampled = (typeof sampled)[number];

/** The moves in which a measure passes its limit, with the worst value of each. */
function over(limit: number, measure: (frame: Skeleton, index: number, move: Sampled) => number[]) {
  return sampled.flatMap((move) => {
    const worst = Math.max(...move.frames.flatMap((frame, index) => measure(frame, index, move)));
    return worst <= limit ? [] : [`${move.name}: ${worst.toFixed(1)}`];
  });
}

const flexion = ({ root, joint, end }: Record<'root' | 'joint' | 'end', Vec>) =>
  degreesBetween(sub(joint, root), sub(end, joint));
const landmarks = ({ head, arms, legs }: Skeleton) => [
  head.at,
  ...[...arms, ...legs].flatMap(({ root, joint, end }) => [root, joint, end]),
];

describe('through every move of every class', () => {
  it('nothing sinks through the floor', () => {
    const depths = (frame: Skeleton) => [
      sinkage(frame),
      ...frame.arms.flatMap(({ joint, end }) => [
        ARM.jointRadius - joint[1],
        ARM.endRadius - end[1],
      ]),
      ...frame.legs.flatMap(({ foot }) => [
        LEG.endRadius - foot.at[1],
        ...[HEEL, BALL].map(({ at, radius }) => radius - place(foot, at)[1]),
      ]),
    ];
    expect(over(0.5, depths)).toEqual([]);
  });

  it('a hand or foot that bears weight stays where it is', () => {
    const slips = (frame: Skeleton, _: number, { from, to, frames: [first] }: Sampled) =>
      (['arms', 'legs'] as const).flatMap((limbs) =>
        ([0, 1] as const)
          .filter((side) => from[limbs][side].on === 'floor')
          .filter((side) => fingerprint(from[limbs][side]) === fingerprint(to[limbs][side]))
          .map((side) => distance(frame[limbs][side].end, first![limbs][side].end)),
      );
    expect(over(0.5, slips)).toEqual([]);
  });

  it('knees and elbows fold no further than 160 degrees', () => {
    expect(over(160, ({ arms, legs }) => [...arms, ...legs].map(flexion))).toEqual([]);
  });

  it('knees bend towards the toes, never away from them', () => {
    const twist = ({ legs }: Skeleton) =>
      legs.map(({ root, end, bend, foot }) =>
        degreesBetween(cross(bend, sub(root, end)), foot.left),
      );
    expect(over(60, twist)).toEqual([]);
  });

  it('ankles stay between 50 degrees flexed and 90 pointed', () => {
    const fromMiddle = ({ legs }: Skeleton) =>
      legs.map(({ joint, end, foot }) =>
        Math.abs(degreesBetween(sub(joint, end), foot.forward) - 110),
      );
    expect(over(70, fromMiddle)).toEqual([]);
  });

  it('wrists bend no further than 105 degrees', () => {
    const bends = ({ arms }: Skeleton) =>
      arms.map(({ joint, end, fingertips }) =>
        flexion({ root: joint, joint: end, end: fingertips }),
      );
    expect(over(105, bends)).toEqual([]);
  });

  it('a thigh goes no more than 45 degrees behind the hips', () => {
    const behind = ({ hips, legs }: Skeleton) =>
      legs.map(({ root, joint }) => degreesBetween(sub(joint, root), hips.forward) - 90);
    expect(over(45, behind)).toEqual([]);
  });

  it('no joint snaps from one place to another', () => {
    const jerks = (frame: Skeleton, index: number, { frames }: Sampled) => {
      const [before, after] = [frames[index - 1], frames[index + 1]].map((near) =>
        landmarks(near ?? frame),
      );
      return landmarks(frame).map((at, joint) =>
        distance(sub(after![joint]!, at), sub(at, before![joint]!)),
      );
    };
    expect(over(22, jerks)).toEqual([]);
  });

  it('each move ends where the next one starts', () => {
    const gaps = (frame: Skeleton, index: number, { from, to }: Sampled) => {
      if (index % SAMPLES !== 0) return [];
      const held = landmarks(holding(index === 0 ? from : to));
      return landmarks(frame).map((at, joint) => distance(at, held[joint]!));
    };
    expect(over(0.5, gaps)).toEqual([]);
  });
});
