import { arm, both, leg, vary } from '../figure/pose';
import type { Exercise } from './exercise';
import { onBack, SUPINE } from './stations';

const BRIDGE = vary(SUPINE, {
  hips: [-14, 20, 0],
  tilt: [-116, 0, 0],
  spine: [-4, 0, 0],
  head: [44, 0, 0],
});

export const bridge: Exercise = {
  title: 'Bridge',
  station: onBack,
  enter: [
    ['Press into your feet, and lift your hips, until your body makes one long slope.', BRIDGE],
  ],
  holdSec: 16,
  tips: ['Keep your knees in line with your feet, and your head still.'],
  leave: 'Roll down slowly, from the top of your back to your hips.',
  easier: 'Lift only a little way.',
  areas: ['lower-back', 'hips'],
  care: ['neck', 'back'],
};

export const rollingBridge: Exercise = {
  ...bridge,
  title: 'Rolling bridge',
  role: 'warm-up',
  enter: [['Press your arms into the floor. We will lift and lower the hips with the breath.']],
  flow: {
    beatSec: 4,
    cues: [
      ['Breathe in, and lift your hips.', BRIDGE],
      ['Breathe out, and roll down.', SUPINE],
    ],
  },
  holdSec: 32,
  tips: ['Keep going, slowly and smoothly.'],
  leave: 'Rest your hips on the floor.',
};

const SHIN_LEVEL = leg(136, 0, 59);
const KNEES_UP = vary(SUPINE, { legs: both(SHIN_LEVEL) });

export const toeTaps: Exercise = {
  title: 'Toe taps',
  station: onBack,
  enter: [['Lift your knees above your hips, and press your lower back gently down.', KNEES_UP]],
  flow: {
    beatSec: 4,
    cues: [
      [
        'Tap your left toes down, and lift.',
        vary(KNEES_UP, { legs: [leg(96, 0, 59, 45), SHIN_LEVEL] }),
        KNEES_UP,
      ],
      ['Now the right.', vary(KNEES_UP, { legs: [SHIN_LEVEL, leg(96, 0, 59, 45)] }), KNEES_UP],
    ],
  },
  holdSec: 32,
  tips: ['Keep changing sides, and keep your back still.'],
  leave: 'Place both feet down.',
  easier: 'Keep one foot on the floor while the other moves.',
  areas: ['lower-back'],
  care: ['back'],
};

const [ARM_UP, ARM_BACK, LEG_OUT] = [arm(178), arm(252), leg(102, 0, 83)];
const BUG = vary(KNEES_UP, { arms: both(ARM_UP) });

export const deadBug: Exercise = {
  ...toeTaps,
  title: 'Opposite reach',
  enter: [['Lift your knees above your hips, and reach your arms to the ceiling.', BUG]],
  flow: {
    beatSec: 4,
    cues: [
      [
        'Left leg away, right arm back.',
        vary(BUG, { legs: [LEG_OUT, SHIN_LEVEL], arms: [ARM_UP, ARM_BACK] }),
        BUG,
      ],
      [
        'Right leg away, left arm back.',
        vary(BUG, { legs: [SHIN_LEVEL, LEG_OUT], arms: [ARM_BACK, ARM_UP] }),
        BUG,
      ],
    ],
  },
  holdSec: 40,
  leave: 'Lower your arms and your feet.',
  easier: 'Move only your legs, with the knees bent.',
};
