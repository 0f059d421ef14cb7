import { both, foot, leg, vary, type Arm, type Leg } from '../figure/pose';
import type { Exercise } from './exercise';
import { onBack, SUPINE } from './stations';

const FOOT_DOWN = SUPINE.legs[0];
const HUGGED: Leg = { on: 'hip', at: [16, 27, 1], point: 35 };
const HOLD_KNEE: Arm = {
  on: 'knee',
  at: [2, 1, 8],
  elbow: [-0.5, -0.3, 1],
  fingers: [0.6, 0.6, -0.8],
};
const HOLD_THIGH: Arm = { ...HOLD_KNEE, at: [2, -15, 9], fingers: [1, 0.3, -0.6] };
const ARM_OUT: Arm = { on: 'room', at: [-52, 0, 67], elbow: [0, -1, 0] };
const LONG_LEG: Leg = { on: 'room', at: [72, 5, 15], point: 35, turnout: 20 };

export const kneesToChest: Exercise = {
  title: 'Knees to chest',
  station: onBack,
  role: 'warm-up',
  enter: [
    [
      'Draw both knees toward your chest, and hold them with your hands.',
      vary(SUPINE, {
        tilt: [-104, 0, 0],
        spine: [22, 0, 0],
        head: [-14, 0, 0],
        legs: both(HUGGED),
        arms: both(HOLD_KNEE),
      }),
    ],
  ],
  holdSec: 24,
  tips: ['Let your lower back spread into the floor. Keep your shoulders heavy.'],
  leave: 'Let go, and place your feet down.',
  easier: 'Hold behind your thighs, or take one knee at a time.',
  areas: ['lower-back', 'hips'],
  care: [],
};

export const legStretch: Exercise = {
  title: 'Reclined leg stretch',
  station: onBack,
  enter: [
    [
      'Draw your {side} knee in, and hold behind your leg.',
      vary(SUPINE, {
        legs: [HUGGED, FOOT_DOWN],
        arms: [HOLD_THIGH, { ...HOLD_THIGH, on: 'otherKnee' }],
      }),
    ],
    [
      'Slowly reach that heel toward the ceiling.',
      vary(SUPINE, {
        legs: [leg(186, 0, 83, 0), FOOT_DOWN],
        arms: [HOLD_THIGH, { ...HOLD_THIGH, on: 'otherKnee' }],
      }),
    ],
  ],
  holdSec: 24,
  tips: [
    'The knee can stay bent. Look for a mild stretch, and no more.',
    'Let your hips stay heavy.',
  ],
  leave: 'Bend the knee, and place your foot down.',
  easier: 'Keep the knee well bent.',
  areas: ['legs', 'lower-back'],
  care: [],
};

export const figureFour: Exercise = {
  title: 'Figure four',
  station: onBack,
  enter: [
    [
      'Lift your {side} foot, and rest that ankle just above your {other} knee.',
      vary(SUPINE, { legs: [leg(125, 0, 58), FOOT_DOWN] }),
      vary(SUPINE, {
        legs: [{ on: 'room', at: [6, 46, -10], turnout: 62 }, FOOT_DOWN],
        view: 28,
        pitch: 14,
      }),
    ],
    [
      'Draw both legs toward you, and hold behind the {other} leg.',
      vary(SUPINE, {
        legs: [
          { on: 'room', at: [-29, 44, -12], turnout: 72 },
          { on: 'hip', at: [32, 42, 0], point: 20 },
        ],
        arms: [{ ...HOLD_THIGH, on: 'otherKnee' }, HOLD_THIGH],
        view: 28,
        pitch: 14,
      }),
    ],
  ],
  holdSec: 24,
  tips: [
    'Keep your head down, and your jaw loose.',
    'Breathe into the outside of your {side} hip.',
  ],
  leave: 'Lower your legs, and bring both feet to the floor.',
  easier: 'Leave the lower foot on the floor.',
  areas: ['hips', 'lower-back'],
  care: ['knees', 'hips'],
};

export const reclinedTwist: Exercise = {
  title: 'Reclined twist',
  station: onBack,
  enter: [
    [
      'Open your arms wide, and lift your knees above your hips.',
      vary(SUPINE, { arms: both(ARM_OUT), legs: both(leg(132, 0, 54)), view: 25, pitch: 14 }),
    ],
    [
      'Lower both knees slowly to the {side}.',
      vary(SUPINE, {
        tilt: [-93, 0, 62],
        spine: [0, 0, -58],
        head: [0, 0, -35],
        arms: both(ARM_OUT),
        legs: [
          { on: 'room', at: [28, 7, 40], point: 35 },
          { on: 'room', at: [27, 17, -34], point: 35, turnout: -10 },
        ],
        view: 25,
        pitch: 24,
      }),
    ],
  ],
  holdSec: 24,
  tips: [
    'Let both shoulders rest on the floor. There is nothing to push.',
    'With each breath out, let your legs grow heavier.',
  ],
  leave: 'Bring your knees back to the middle, and your feet down.',
  easier: 'Rest your knees on a cushion.',
  areas: ['lower-back', 'upper-back', 'hips'],
  care: ['back'],
};

export const reclinedButterfly: Exercise = {
  title: 'Reclined butterfly',
  station: onBack,
  role: 'rest',
  enter: [
    [
      'Bring your feet together, and let your knees fall open. Rest your hands on your belly.',
      vary(SUPINE, {
        legs: both({ on: 'room', at: [30, 6, 5], point: 35, turnout: 58 }),
        arms: both({ on: 'hips', at: [11, 15, 14], elbow: [-0.5, 0, 1], fingers: [0.4, 0, -1] }),
        view: 25,
        pitch: 22,
      }),
    ],
  ],
  holdSec: 32,
  tips: ['Feel your hands rise, and fall. Let each breath out be a little longer.'],
  leave: 'Help your knees back together.',
  easier: 'Put a cushion under each knee.',
  areas: ['hips'],
  care: ['hips'],
};

export const finalRest: Exercise = {
  title: 'Final rest',
  station: onBack,
  role: 'rest',
  enter: [
    [
      'Slide your legs out long. Let your feet fall open, and let your eyes rest.',
      vary(SUPINE, { legs: both(foot(70, 12)) }),
      vary(SUPINE, {
        legs: both(LONG_LEG),
        arms: both({ on: 'room', at: [-11, 0, 36], elbow: [0, 0, 1] }),
        view: 14,
        pitch: 14,
      }),
    ],
  ],
  holdSec: 32,
  tips: ['Let the floor carry all of your weight. There is nothing more to do.'],
  leave: 'Bend your knees again.',
  easier: 'Keep your knees bent, or put a cushion under them.',
  areas: [],
  care: [],
};
