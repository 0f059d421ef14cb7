import { arm, both, foot, vary } from '../figure/pose';
import type { Exercise } from './exercise';
import { HAND } from './hands';
import { STAND, standing } from './stations';

export const PROFILE = vary(STAND, { view: 20 });

const HALF_LIFT = vary(PROFILE, {
  hips: [-15, 87, 0],
  tilt: [82, 0, 0],
  head: [-4, 0, 0],
  arms: both({ ...HAND.onShin, at: [8, 4, 3] }),
});
const FOLD = vary(PROFILE, {
  hips: [-13, 87, 0],
  tilt: [104, 0, 0],
  spine: [56, 0, 0],
  head: [14, 0, 0],
  arms: both({ on: 'ankle', at: [22, 3, 8], elbow: [0, 0, 1] }),
});

export const forwardFold: Exercise = {
  title: 'Forward fold',
  station: standing,
  enter: [
    [
      'Soften your knees. Tip forward from your hips, and let your upper body hang.',
      HALF_LIFT,
      FOLD,
    ],
  ],
  holdSec: 16,
  tips: ['It does not matter how far you reach. Let your head be heavy.'],
  leave: 'Bend your knees, and come up slowly.',
  easier: 'Bend your knees more, and rest your hands on your thighs.',
  areas: ['legs', 'lower-back'],
  care: ['back', 'dizziness'],
};

const REACH_UP = vary(PROFILE, { arms: both(HAND.overhead), spine: [-8, 0, 0], head: [-8, 0, 0] });

export const halfSunSalute: Exercise = {
  title: 'Half sun salute',
  station: standing,
  role: 'warm-up',
  enter: [['We will link a few moves with the breath. Keep your knees soft.', PROFILE]],
  flow: {
    beatSec: 4,
    cues: [
      ['Breathe in, and reach up.', REACH_UP],
      ['Breathe out, and fold forward.', vary(HALF_LIFT, { arms: both(arm(70)) }), FOLD],
      ['Breathe in, and lift halfway.', HALF_LIFT],
      ['Breathe out, and fold.', FOLD],
      ['Breathe in, and rise all the way.', vary(HALF_LIFT, { arms: both(arm(70)) }), REACH_UP],
      ['Breathe out, and lower your arms.', PROFILE],
    ],
  },
  holdSec: 48,
  tips: [],
  leave: 'Stand still for a moment.',
  easier: 'Fold only halfway, with your hands on your thighs.',
  areas: ['legs', 'lower-back', 'shoulders'],
  care: ['back', 'dizziness'],
};

export const SQUAT = vary(PROFILE, {
  hips: [-24, 66, 0],
  tilt: [42, 0, 0],
  spine: [-12, 0, 0],
  head: [-10, 0, 0],
});

export const chairPose: Exercise = {
  title: 'Chair pose',
  station: standing,
  enter: [
    [
      'Bend your knees, and sit back, as if onto a high stool. Reach your arms forward and up.',
      vary(SQUAT, { arms: both(arm(116, 8)) }),
    ],
  ],
  holdSec: 16,
  tips: ['Keep your weight in your heels, and your breath steady.'],
  leave: 'Press down to stand, and lower your arms.',
  easier: 'Bend less, and keep your hands on your hips.',
  areas: ['legs'],
  care: ['knees'],
};

export const chestOpener: Exercise = {
  title: 'Chest opener',
  station: standing,
  enter: [
    [
      'Join your hands behind your back. Draw them down and away, and lift your chest.',
      vary(PROFILE, { arms: both(arm(-24, -20)) }),
      vary(PROFILE, {
        spine: [-16, 0, 0],
        shrug: [-2, 0, 0],
        arms: both({ on: 'hips', at: [-35, 4, 3] }),
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Breathe into the front of your chest. Keep the back of your neck long.'],
  leave: 'Let your hands go.',
  easier: 'Rest your hands on the back of your hips.',
  areas: ['shoulders', 'upper-back'],
  care: ['shoulders'],
};

export const ONE_FOOT_BACK = vary(PROFILE, {
  hips: [-36, 78, 0],
  tilt: [8, 0, 0],
  spine: [-8, 0, 0],
  arms: both(HAND.onHip),
  legs: [STAND.legs[0], foot(-88, 10, 58)],
});

export const highLunge: Exercise = {
  title: 'High lunge',
  station: standing,
  enter: [
    [
      'Keep your {side} foot where it is, and take a long step back with your {other}.',
      ONE_FOOT_BACK,
    ],
    [
      'Bend your front knee, and lift your arms.',
      vary(ONE_FOOT_BACK, {
        hips: [-24, 66, 0],
        tilt: [24, 0, 0],
        spine: [-30, 0, 0],
        arms: both(HAND.overhead),
      }),
    ],
  ],
  holdSec: 16,
  tips: [
    'Keep your back heel high, and your back leg strong.',
    'Let your shoulders drop away from your ears.',
  ],
  leave: 'Lower your arms, and step your feet together.',
  easier: 'Take a shorter step, and keep your hands on your hips.',
  areas: ['legs', 'hips'],
  care: ['knees'],
};
