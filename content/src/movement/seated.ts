import { arm, both, foot, leg, vary, type Leg } from '../figure/pose';
import type { Exercise } from './exercise';
import { seated, SEATED } from './stations';

const LEAN_BACK = vary(SEATED, { tilt: [-42, 0, 0], spine: [16, 0, 0], head: [14, 0, 0] });
const HALF_BOAT = vary(LEAN_BACK, { legs: both(leg(116, 0, 74)) });

export const halfBoat: Exercise = {
  title: 'Half boat',
  station: seated,
  enter: [
    [
      'Hold behind your knees, and lean back. Lift your feet, until your shins are level.',
      LEAN_BACK,
      HALF_BOAT,
    ],
  ],
  holdSec: 16,
  tips: ['Lift your chest, so that your back stays long.'],
  leave: 'Place your feet down, and sit up.',
  easier: 'Keep your toes on the floor.',
  areas: ['hips'],
  care: ['back'],
};

export const boat: Exercise = {
  ...halfBoat,
  title: 'Boat',
  enter: [
    ...halfBoat.enter,
    [
      'Reach your arms forward, and straighten your legs as far as you can.',
      vary(HALF_BOAT, { legs: both(leg(130, 0, 83.5, 50)), arms: both(arm(90, 6)) }),
    ],
  ],
  easier: 'Keep your knees bent, and hold behind them.',
};

const LEGS_LONG = vary(SEATED, {
  tilt: [-6, 0, 0],
  spine: [8, 0, 0],
  legs: both<Leg>({ on: 'room', at: [70, 6, 9], point: 10 }),
  arms: both({ on: 'knee', at: [-18, 12, 3] }),
});

export const seatedFold: Exercise = {
  title: 'Seated fold',
  station: seated,
  enter: [
    ['Slide your legs out in front of you.', vary(SEATED, { legs: both(foot(72)) }), LEGS_LONG],
    [
      'Tip forward, and let your hands rest on your shins.',
      vary(LEGS_LONG, {
        tilt: [24, 0, 0],
        spine: [48, 0, 0],
        head: [14, 0, 0],
        arms: both({ on: 'ankle', at: [-8, 6, 6], elbow: [0, -0.4, 1] }),
      }),
    ],
  ],
  holdSec: 32,
  tips: ['There is nowhere to get to. Let your back round, and your breath slow down.'],
  leave: 'Slowly roll up, and bend your knees.',
  easier: 'Bend your knees over a cushion.',
  areas: ['legs', 'lower-back'],
  care: ['back'],
};

export const butterfly: Exercise = {
  title: 'Butterfly',
  station: seated,
  enter: [
    [
      'Bring your feet together, and let your knees fall open. Hold your ankles, and lean forward a little.',
      vary(SEATED, {
        tilt: [10, 0, 0],
        spine: [18, 0, 0],
        legs: both({ on: 'room', at: [18, 6, 7], point: 30, turnout: 66 }),
        arms: both({ on: 'ankle', at: [-1, 9, 2] }),
        view: 72,
      }),
    ],
  ],
  holdSec: 32,
  tips: ['Let your knees be wherever they are. No pushing.'],
  leave: 'Sit up, and bring your knees together.',
  easier: 'Move your feet further away, and sit on a cushion.',
  areas: ['hips', 'lower-back'],
  care: ['hips', 'knees'],
};
