import { arm, both, foot, palm, vary } from '../figure/pose';
import type { Exercise } from './exercise';
import { allFours, FOURS, KNEE_PLANK, TOES_TUCKED } from './stations';

const TUCKED = vary(FOURS, { legs: both(TOES_TUCKED) });
export const PLANK = vary(FOURS, {
  hips: [3, 42, 0],
  tilt: [70, 0, 0],
  spine: [0, 0, 0],
  legs: both(foot(-79, 9, 74)),
});
const ON_HANDS = {
  station: allFours,
  holdSec: 16,
  care: ['wrists', 'shoulders'],
} satisfies Partial<Exercise>;

export const downwardDog: Exercise = {
  ...ON_HANDS,
  title: 'Downward dog',
  enter: [
    ['Spread your fingers, and tuck your toes under.', TUCKED],
    [
      'Lift your knees, and send your hips up and back.',
      vary(FOURS, {
        hips: [-22, 83, 0],
        tilt: [138, 0, 0],
        spine: [-4, 0, 0],
        head: [4, 0, 0],
        arms: both(palm(50, 17, [0.4, 0, 1])),
        legs: both(foot(-56, 9, 20)),
        zoom: 1.3,
      }),
    ],
  ],
  holdSec: 24,
  tips: ['Bend your knees as much as you like. A long back matters more than straight legs.'],
  leave: 'Lower your knees to the floor.',
  easier: 'Keep your knees down, and stretch your arms forward.',
  areas: ['legs', 'shoulders', 'upper-back'],
  care: ['wrists', 'shoulders', 'dizziness'],
};

export const kneePlank: Exercise = {
  ...ON_HANDS,
  title: 'Knee plank',
  enter: [
    [
      'Walk your knees back, until you make a straight line from your head to your knees.',
      KNEE_PLANK,
    ],
  ],
  tips: ['Push the floor away, and draw your belly in.'],
  leave: 'Walk your knees back under your hips.',
  easier: 'Keep your knees closer to your hands.',
  areas: ['shoulders'],
};

export const STEP_TO_PLANK: Exercise['enter'] = [
  ['Tuck your toes, and step back, one foot at a time, into one long line.', TUCKED, PLANK],
];

export const plank: Exercise = {
  ...ON_HANDS,
  title: 'Plank',
  enter: STEP_TO_PLANK,
  holdSec: 24,
  tips: [
    'Press back through your heels, and keep breathing. Put your knees down whenever you need.',
  ],
  leave: 'Bring your knees down, under your hips.',
  easier: 'Keep your knees on the floor.',
  areas: ['shoulders'],
};

export const sidePlank: Exercise = {
  ...ON_HANDS,
  title: 'Side plank',
  enter: [
    ...STEP_TO_PLANK,
    [
      'Lean into your {other} hand. Turn onto the sides of your feet, and lift your {side} arm.',
      vary(PLANK, {
        hips: [3, 44, -8],
        tilt: [68, 0, 35],
        arms: [arm(80, 85, 46), palm(50)],
        legs: [foot(-74, 9, 60, 10), foot(-79, 5, 60, -10)],
      }),
      vary(PLANK, {
        hips: [4, 44, -16],
        tilt: [59, 0, 84],
        arms: [arm(178, 90), palm(50)],
        legs: [
          { on: 'room', at: [-69, 12, 12], point: 10 },
          { on: 'room', at: [-73, 5, 14], point: 10 },
        ],
        zoom: 1.3,
      }),
    ],
  ],
  tips: ['Lift your hips, and push the floor away.', 'Stay for two more slow breaths.'],
  leave: 'Bring your hand down, and then your knees.',
  easier: 'Keep your lower knee on the floor.',
  areas: ['shoulders', 'hips'],
};
