import { arm, both, leg, palm, vary } from '../figure/pose';
import type { Exercise } from './exercise';
import { onFront, PRONE } from './stations';

export const sphinx: Exercise = {
  title: 'Sphinx',
  station: onFront,
  enter: [
    [
      'Slide your hands forward, and prop yourself up, with your elbows under your shoulders.',
      vary(PRONE, {
        tilt: [82, 0, 0],
        spine: [-46, 0, 0],
        head: [-22, 0, 0],
        arms: both(palm(74, 16, [0.3, -1, 0.1])),
      }),
    ],
  ],
  holdSec: 24,
  tips: [
    'Draw your chest forward, and your shoulders away from your ears. If your back pinches, come lower.',
  ],
  leave: 'Lower your chest to the floor.',
  easier: 'Slide your elbows further forward.',
  areas: ['lower-back', 'upper-back'],
  care: ['back'],
};

export const lowCobra: Exercise = {
  title: 'Low cobra',
  station: onFront,
  enter: [['Press the tops of your feet down, and keep your elbows near your ribs.']],
  flow: {
    beatSec: 4,
    cues: [
      [
        'Breathe in, and lift your chest.',
        vary(PRONE, { tilt: [84, 0, 0], spine: [-40, 0, 0], head: [-10, 0, 0] }),
      ],
      ['Breathe out, and lower.', PRONE],
    ],
  },
  holdSec: 32,
  tips: ['Let your back do the work, with light hands.'],
  leave: 'Rest for a moment.',
  easier: 'Lift only your head and shoulders.',
  areas: ['upper-back', 'lower-back'],
  care: ['back'],
};

const ARMS_BACK = vary(PRONE, { arms: both(arm(-82, -12)) });

export const locust: Exercise = {
  title: 'Locust',
  station: onFront,
  enter: [
    ['Reach your arms back, beside your hips.', ARMS_BACK],
    [
      'Lift your chest, your arms and your legs, a little way off the floor.',
      vary(PRONE, {
        tilt: [88, 0, 0],
        spine: [-38, 0, 0],
        head: [-6, 0, 0],
        arms: both(arm(-94, -10)),
        legs: both(leg(-101, 0, 84, 65)),
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Think of growing longer, more than higher. Look at the floor ahead.'],
  leave: 'Lower everything, and bring your hands beside your chest.',
  easier: 'Leave your legs on the floor.',
  areas: ['lower-back', 'upper-back'],
  care: ['back', 'neck'],
};
