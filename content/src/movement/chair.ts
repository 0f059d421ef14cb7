import { arm, both, leg, vary, type Arm } from '../figure/pose';
import type { Exercise } from './exercise';
import { HAND } from './hands';
import { CHAIR, onChair } from './stations';

const PROFILE = vary(CHAIR, { view: 24 });
const ROUNDED = vary(PROFILE, { tilt: [-16, 0, 0], spine: [48, 0, 0], head: [26, 0, 0] });
const ARCHED = vary(PROFILE, { tilt: [18, 0, 0], spine: [-32, 0, 0], head: [-8, 0, 0] });
const HOLD_SEAT: Arm = { on: 'room', at: [-38, 53, 24], fingers: [0.4, -1, 0] };
const [FOOT_DOWN] = CHAIR.legs;

export const chairCatAndCow: Exercise = {
  title: 'Seated cat and cow',
  station: onChair,
  role: 'warm-up',
  enter: [['Keep your hands on your legs, and gently round your back.', ROUNDED]],
  flow: {
    beatSec: 4,
    cues: [
      ['Breathe in, and lift your chest.', ARCHED],
      ['Breathe out, and round your back.', ROUNDED],
    ],
  },
  holdSec: 32,
  tips: ['Carry on, and let your hips rock with you.'],
  leave: 'Sit tall again.',
  easier: 'Make the movement smaller.',
  areas: ['upper-back', 'lower-back'],
  care: ['back'],
};

export const chairFold: Exercise = {
  title: 'Chair fold',
  station: onChair,
  enter: [
    [
      'Tip forward from your hips, and let your arms and your head hang down.',
      vary(PROFILE, {
        tilt: [38, 0, 0],
        spine: [52, 0, 0],
        head: [28, 0, 0],
        arms: both(arm(8, 60, 48)),
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Let your back be wide, and your neck be loose.'],
  leave: 'Put your hands on your legs, and slowly roll up.',
  easier: 'Rest your forearms on your thighs.',
  areas: ['lower-back', 'neck'],
  care: ['back', 'dizziness'],
};

const ANKLE_ON_KNEE = vary(CHAIR, {
  legs: [{ on: 'room', at: [-2, 62, -11], turnout: 80 }, FOOT_DOWN],
  arms: [HAND.onKnee, { on: 'room', at: [-8, 69, 12], fingers: [1, -0.3, 0] }],
  view: 66,
});

export const chairFigureFour: Exercise = {
  title: 'Seated figure four',
  station: onChair,
  enter: [
    [
      'Lift your {side} foot, and rest that ankle on your {other} thigh.',
      vary(CHAIR, { legs: [{ ...leg(72, 0, 56), turnout: 30 }, FOOT_DOWN] }),
      ANKLE_ON_KNEE,
    ],
    ['Keep your back long, and lean forward a little.', vary(ANKLE_ON_KNEE, { tilt: [16, 0, 0] })],
  ],
  holdSec: 16,
  tips: ['You should feel this in your hip, and never in your knee.'],
  leave: 'Sit up, and place your foot down.',
  easier: 'Cross your ankles on the floor instead.',
  areas: ['hips', 'lower-back'],
  care: ['hips', 'knees'],
};

export const chairLegLift: Exercise = {
  title: 'Seated leg lift',
  station: onChair,
  enter: [
    [
      'Hold the sides of your seat. Straighten your {side} leg, and lift it level with your hip.',
      vary(PROFILE, { arms: both(HOLD_SEAT), legs: [leg(90, 0, 83, 0), FOOT_DOWN] }),
    ],
  ],
  holdSec: 16,
  tips: ['Draw your belly in, and try not to lean back.', 'Pull your toes toward you.'],
  leave: 'Lower your foot.',
  easier: 'Keep your heel on the floor.',
  areas: ['legs'],
  care: [],
};

export const chairBoat: Exercise = {
  title: 'Chair boat',
  station: onChair,
  enter: [
    [
      'Hold the sides of your seat. Lean back a little, and lift both feet off the floor.',
      vary(PROFILE, {
        tilt: [-16, 0, 0],
        spine: [10, 0, 0],
        arms: both(HOLD_SEAT),
        legs: both(leg(68, 0, 60)),
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Keep your chest lifted, and keep breathing.'],
  leave: 'Place your feet down, and sit tall.',
  easier: 'Keep your toes on the floor.',
  areas: ['hips'],
  care: ['back'],
};

const reaching = (fingers: Arm['fingers']) =>
  vary(PROFILE, { arms: both({ ...arm(86), fingers }) });
const FINGERS_DOWN = reaching([0.35, -1, 0]);

export const wristWaves: Exercise = {
  title: 'Wrist waves',
  station: onChair,
  enter: [['Reach your arms forward, and let your fingers hang down.', FINGERS_DOWN]],
  flow: {
    beatSec: 3,
    cues: [
      ['Point your fingers up.', reaching([0.35, 1, 0])],
      ['And down.', FINGERS_DOWN],
    ],
  },
  holdSec: 24,
  tips: ['Keep going. These hands have done a lot today.'],
  leave: 'Rest your hands.',
  easier: 'Bend your elbows, and make the movement smaller.',
  areas: ['wrists'],
  care: ['wrists'],
};
