import { arm, both, foot, leg, vary, type Leg } from '../figure/pose';
import type { Exercise } from './exercise';
import { HAND } from './hands';
import { PROFILE } from './standing';
import { STAND, standing } from './stations';

const [PLANTED] = STAND.legs;
const BALANCE = { station: standing, holdSec: 16, care: ['dizziness'] } satisfies Partial<Exercise>;

/** The weight is over the right foot, and the left is free. */
const onOneLeg = (free: Leg, view: number) =>
  vary(STAND, { hips: [0, 91, -6], legs: [free, PLANTED], arms: both(HAND.onHip), view });

const ON_TOES = vary(PROFILE, {
  hips: [6, 99, 0],
  legs: both(foot(11, 9, 42, 5)),
  arms: both(arm(88)),
});

export const heelRaises: Exercise = {
  ...BALANCE,
  title: 'Heel raises',
  role: 'warm-up',
  enter: [['Spread your toes, and find something still to look at.', PROFILE]],
  flow: {
    beatSec: 4,
    cues: [
      ['Lift your heels, and your arms.', ON_TOES],
      ['And slowly lower.', PROFILE],
    ],
  },
  holdSec: 32,
  tips: ['Keep going. See how quietly your heels can land.'],
  leave: 'Feel both feet on the floor.',
  easier: 'Keep one hand on a wall.',
  areas: ['legs'],
};

export const lowTree: Exercise = {
  ...BALANCE,
  title: 'Low tree',
  enter: [
    [
      'Shift your weight to your {other} foot. Turn your {side} knee out, and rest that heel on your ankle, toes down.',
      vary(onOneLeg(foot(9, 10, 62, 50), 86), { arms: both(HAND.atHeart) }),
    ],
  ],
  tips: [
    'Bring your palms together. If you wobble, that is your balance at work.',
    'Palms together. This side may feel quite different.',
  ],
  leave: 'Stand on both feet.',
  easier: 'Keep one hand on a wall.',
  areas: ['legs', 'hips'],
};

const TREE = vary(onOneLeg({ on: 'room', at: [3, 36, 0], point: 55, turnout: 72 }, 86), {
  arms: both(HAND.atHeart),
});

export const tree: Exercise = {
  ...BALANCE,
  title: 'Tree',
  enter: [
    [
      'Stand on your {other} foot. Turn your {side} knee out, and place that foot on your calf, below the knee.',
      TREE,
    ],
    [
      'When you feel steady, grow your arms up.',
      vary(TREE, { arms: both({ ...arm(160, 75), elbow: [0, -0.3, 1] }) }),
    ],
  ],
  tips: [
    'Press your foot and your leg into each other.',
    'If you step out, smile, and step back in.',
  ],
  leave: 'Lower your hands, and then your foot.',
  easier: 'Keep your toes on the floor, and your hands at your chest.',
  areas: ['legs', 'hips'],
};

const KNEE_UP = onOneLeg(leg(47, 0, 58), 28);

export const stork: Exercise = {
  ...BALANCE,
  title: 'Stork',
  enter: [['Put your hands on your hips, and lift your {side} knee in front of you.', KNEE_UP]],
  tips: ['Stand tall, and keep your standing knee soft.', 'Keep looking at one still point.'],
  leave: 'Place your foot down quietly.',
  easier: 'Keep your toes touching the floor.',
  areas: ['legs'],
};

export const standingLegReach: Exercise = {
  ...BALANCE,
  title: 'Standing leg reach',
  enter: [
    ['With your hands on your hips, lift your {side} knee.', KNEE_UP],
    [
      'Slowly straighten that leg in front of you.',
      vary(onOneLeg(leg(72, 0, 83.5, 20), 22), {
        hips: [-2, 91, -6],
        tilt: [-6, 0, 0],
        spine: [6, 0, 0],
      }),
    ],
  ],
  tips: ['A low leg and a tall back is just right.'],
  leave: 'Bend the knee, and step down.',
  easier: 'Keep the knee bent.',
  areas: ['legs', 'hips'],
};

export const warriorThree: Exercise = {
  ...BALANCE,
  title: 'Warrior three',
  enter: [
    [
      'Bring your palms together, and point your {side} foot behind you.',
      vary(onOneLeg(foot(-34, 7, 65), 16), { tilt: [14, 0, 0], arms: both(HAND.atHeart) }),
    ],
    [
      'Tip forward as that leg lifts, and reach your arms back like wings.',
      vary(onOneLeg(leg(-84, 0, 84, 50), 14), {
        hips: [-4, 90, -6],
        tilt: [84, 0, 0],
        spine: [-8, 0, 0],
        arms: both(arm(-104, -22)),
      }),
    ],
  ],
  tips: [
    'Make one long line, from your head to your heel.',
    'Keep your hips level, and your standing knee soft.',
  ],
  leave: 'Slowly come upright, and bring your feet together.',
  easier: 'Tip only halfway, with your hands on a wall.',
  areas: ['legs', 'lower-back'],
};

export const star: Exercise = {
  ...BALANCE,
  title: 'Tipping star',
  enter: [
    [
      'Open your arms wide, and point your {side} foot out to the side.',
      vary(onOneLeg(foot(10, 36, 40, 15), 88), { arms: both(HAND.wide) }),
    ],
    [
      'Lean to the {other}, and let that foot float up.',
      vary(onOneLeg(leg(52, 90, 84), 88), {
        hips: [0, 92, -9],
        tilt: [0, -24, 0],
        arms: [arm(128, 90), arm(78, 90)],
      }),
    ],
  ],
  tips: ['Reach out in every direction at once.'],
  leave: 'Come back to both feet, and lower your arms.',
  easier: 'Keep your toes on the floor.',
  areas: ['hips', 'legs'],
};
