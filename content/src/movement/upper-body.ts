import { arm, both, vary, type Arm } from '../figure/pose';
import type { Exercise } from './exercise';
import { HAND } from './hands';
import type { Station } from './route';

// These work standing, on a chair or on the floor, so each takes its station.

const FACING = { view: 84 };

export const armSweep = (station: Station): Exercise => {
  const [down, wide, up] = [station.pose.arms, both(HAND.wide), both(HAND.overhead)];
  const base = vary(station.pose, FACING);
  return {
    title: 'Rising breath',
    station,
    role: 'warm-up',
    enter: [['We will lift the arms out to the sides and up, as slowly as you breathe.', base]],
    flow: {
      beatSec: 4,
      cues: [
        [
          'Breathe in, and float your arms up.',
          vary(base, { arms: wide }),
          vary(base, { arms: up }),
        ],
        ['Breathe out, and let them sink.', vary(base, { arms: wide }), vary(base, { arms: down })],
      ],
    },
    holdSec: 32,
    tips: ['Keep going. Let the breath set the pace.'],
    leave: 'Let your arms rest.',
    easier: 'Lift your arms only as high as your shoulders.',
    areas: ['shoulders'],
    care: ['shoulders'],
  };
};

export const shoulderRolls = (station: Station): Exercise => {
  const base = vary(station.pose, { view: 62 });
  const at = (x: number, y: number) => vary(base, { shrug: [x, y, 0] });
  return {
    title: 'Shoulder rolls',
    station,
    role: 'warm-up',
    enter: [['Let your arms be heavy. We will draw slow circles with the shoulders.', base]],
    flow: {
      beatSec: 3,
      cues: [
        ['Roll them forward, and up.', at(4, 1.5), at(0, 5.5)],
        ['Then back, and down.', at(-4, 1.5), base],
      ],
    },
    holdSec: 24,
    tips: ['Keep circling, and let your jaw go loose.'],
    leave: 'Let your shoulders settle.',
    easier: 'Make the circles smaller.',
    areas: ['shoulders', 'neck'],
    care: [],
  };
};

export const neckRelease = (station: Station): Exercise => ({
  title: 'Neck release',
  station,
  enter: [
    [
      'Keep your shoulders level, and let your {side} ear sink toward your {side} shoulder.',
      vary(station.pose, { ...FACING, head: [4, 38, 0] }),
    ],
  ],
  holdSec: 16,
  tips: [
    'The weight of your head is enough. Do not pull.',
    'Let your {other} shoulder grow heavy.',
  ],
  leave: 'Slowly bring your head back up.',
  easier: 'Tip your head only halfway.',
  areas: ['neck'],
  care: ['neck'],
});

export const neckTurns = (station: Station): Exercise => {
  const looking = (twist: number) => vary(station.pose, { ...FACING, head: [0, 0, twist] });
  return {
    title: 'Neck turns',
    station,
    role: 'warm-up',
    enter: [['Keep your chin level, and turn your head to the right.', looking(-58)]],
    flow: {
      beatSec: 4,
      cues: [
        ['Turn slowly to the left.', looking(58)],
        ['And slowly to the right.', looking(-58)],
      ],
    },
    holdSec: 24,
    tips: ['Keep turning, only as far as feels easy.'],
    leave: 'Come back to the middle.',
    easier: 'Turn only a little way.',
    areas: ['neck'],
    care: ['neck'],
  };
};

export const sideBend = (station: Station): Exercise => {
  const [resting] = station.pose.arms;
  const lifting = (hand: Arm) => vary(station.pose, { ...FACING, arms: [resting, hand] });
  return {
    title: 'Side bend',
    station,
    enter: [
      ['Lift your {other} arm out, and up.', lifting(HAND.wide), lifting(HAND.overhead)],
      [
        'Lean over to the {side}.',
        vary(lifting({ ...arm(218, 90, 50), elbow: [0, 0.2, 1] }), {
          spine: [0, 36, 0],
          head: [0, 6, 0],
        }),
      ],
    ],
    holdSec: 16,
    tips: ['Breathe into your {other} ribs.', 'Keep your chest facing forward.'],
    leave: 'Come back up, and lower your arm.',
    easier: 'Keep your top hand on your hip.',
    areas: ['upper-back', 'lower-back', 'shoulders'],
    care: ['back'],
  };
};

export const cactusArms = (station: Station): Exercise => {
  const base = vary(station.pose, { view: 68 });
  const closed = vary(base, { arms: both(HAND.elbowsIn), spine: [14, 0, 0], head: [10, 0, 0] });
  const open = vary(base, { arms: both(HAND.cactus), spine: [-12, 0, 0], shrug: [-2, 0, 0] });
  return {
    title: 'Cactus arms',
    station,
    enter: [['Lift your elbows in front of you, with your fingers pointing up.', closed]],
    flow: {
      beatSec: 4,
      cues: [
        ['Breathe in, and open your arms wide.', open],
        ['Breathe out, and bring them together.', closed],
      ],
    },
    holdSec: 32,
    tips: ['Each time you open, squeeze gently between your shoulders.'],
    leave: 'Lower your arms.',
    easier: 'Keep your elbows lower than your shoulders.',
    areas: ['shoulders', 'upper-back'],
    care: ['shoulders'],
  };
};

export const selfHug = (station: Station): Exercise => {
  const hugging = (y: number): Arm => ({ on: 'chest', at: [11, y, -11], elbow: [1, -0.7, 0.2] });
  return {
    title: 'Self hug',
    station,
    enter: [
      ['Open your arms wide.', vary(station.pose, { arms: both(HAND.wide), view: 74 })],
      [
        'Wrap them around you, with the {side} arm on top, and lower your chin.',
        vary(station.pose, { arms: both(arm(80, 5, 44)), view: 74 }),
        vary(station.pose, {
          arms: [hugging(-7), hugging(-14)],
          spine: [14, 0, 0],
          head: [20, 0, 0],
          shrug: [3, 0, 0],
          view: 74,
        }),
      ],
    ],
    holdSec: 16,
    tips: ['Breathe into the space between your shoulders.'],
    leave: 'Unwrap your arms, and lower them.',
    easier: 'Hold your elbows instead of your shoulders.',
    areas: ['upper-back', 'shoulders', 'neck'],
    care: ['shoulders'],
  };
};

export const seatedTwist = (station: Station): Exercise => ({
  title: 'Seated twist',
  station,
  enter: [
    [
      'Grow tall, and turn to the {side}. Bring your {other} hand to your {side} leg, and your {side} hand behind you.',
      vary(station.pose, {
        ...FACING,
        spine: [4, 0, 48],
        head: [0, 0, 24],
        arms: [
          { on: 'hips', at: [-17, -2, 19], elbow: [-0.6, 0, 1] },
          { ...HAND.onKnee, on: 'otherKnee', at: [-10, 10, 5], fingers: [0.5, -0.4, -0.8] },
        ],
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Lift as you breathe in. Soften as you breathe out.', 'Let the turn come from your ribs.'],
  leave: 'Slowly turn back to the front.',
  easier: 'Turn only halfway, and keep looking ahead.',
  areas: ['upper-back', 'lower-back'],
  care: ['back'],
});

export const quietBreath = (station: Station): Exercise => ({
  title: 'Quiet breath',
  station,
  role: 'rest',
  enter: [
    [
      'Rest one hand on your chest, and one on your belly. Soften your gaze, or shut your eyes.',
      vary(station.pose, {
        head: [8, 0, 0],
        view: 76,
        arms: [
          { on: 'chest', at: [14, -17, 8], elbow: [-0.2, -1, 0.7], fingers: [0, 0.5, -1] },
          { on: 'hips', at: [12, 17, 10], elbow: [-0.4, -0.4, 1], fingers: [0.1, -0.1, -1] },
        ],
      }),
    ],
  ],
  holdSec: 24,
  tips: ['Feel the breath move under your hands. Let it slow down by itself.'],
  leave: 'Lower your hands.',
  easier: 'Let your hands rest wherever they are comfortable.',
  areas: [],
  care: [],
});
