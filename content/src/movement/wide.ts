import { arm, both, foot, vary } from '../figure/pose';
import type { Exercise } from './exercise';
import { HAND } from './hands';
import { WIDE, wideStance } from './stations';

const FOOT_OUT = vary(WIDE, {
  legs: [foot(2, 62, 0, 82), foot(11, 50, 0, 0)],
  arms: both(HAND.wide),
});
const TURN_OUT = [
  'Turn your {side} foot out, and lift your arms to shoulder height.',
  FOOT_OUT,
] as const;
const WARRIOR = vary(FOOT_OUT, { hips: [0, 70, 12], head: [0, 0, 72] });

export const warriorTwo: Exercise = {
  title: 'Warrior two',
  station: wideStance,
  enter: [TURN_OUT, ['Bend your {side} knee, and look over your {side} hand.', WARRIOR]],
  holdSec: 16,
  tips: ['Keep your knee in line with your toes.', 'Strong legs, soft shoulders.'],
  leave: 'Straighten your leg, and turn to the front.',
  easier: 'Bend less, and keep your hands on your hips.',
  areas: ['legs', 'hips', 'shoulders'],
  care: ['knees'],
};

export const sideAngle: Exercise = {
  ...warriorTwo,
  title: 'Side angle',
  enter: [
    TURN_OUT,
    ['Bend your {side} knee.', WARRIOR],
    [
      'Rest your {side} forearm on your thigh, and reach your {other} arm over your ear.',
      vary(WARRIOR, {
        tilt: [0, 32, 0],
        spine: [0, 24, 0],
        head: [0, 0, -25],
        arms: [
          { on: 'knee', at: [20, 12, -8], elbow: [0, -0.4, 1] },
          { ...arm(226, 90), elbow: [0, 0, 1] },
        ],
      }),
    ],
  ],
  tips: [
    'Feel one long line, from your back foot to your fingers.',
    'Stay light on your lower arm.',
  ],
  leave: 'Rise up, straighten your leg, and turn to the front.',
  easier: 'Keep your top hand on your hip.',
  areas: ['legs', 'hips', 'upper-back'],
};

export const triangle: Exercise = {
  title: 'Triangle',
  station: wideStance,
  enter: [
    TURN_OUT,
    [
      'With long legs, tip to the {side}. Rest that hand on your leg, and reach the other up.',
      vary(FOOT_OUT, {
        hips: [0, 84, -14],
        tilt: [0, 44, 0],
        spine: [0, 30, 0],
        head: [0, 0, -25],
        arms: [{ on: 'knee', at: [7, -8, 10] }, arm(178, 90)],
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Keep both sides of your waist long.', 'Look down, if that is kinder to your neck.'],
  leave: 'Press into your feet, rise up, and turn to the front.',
  easier: 'Rest your hand higher, on your thigh.',
  areas: ['legs', 'hips', 'lower-back'],
  care: ['back', 'neck'],
};

export const goddess: Exercise = {
  title: 'Goddess',
  station: wideStance,
  enter: [
    [
      'Turn your toes out, and bend your knees over them. Lift your arms, with your elbows bent.',
      vary(WIDE, { hips: [-4, 64, 0], legs: both(foot(8, 56, 0, 58)), arms: both(HAND.cactus) }),
    ],
  ],
  holdSec: 16,
  tips: ['Keep your back tall, and press your knees wide.'],
  leave: 'Straighten your legs, and lower your hands.',
  easier: 'Bend less, and keep your hands on your thighs.',
  areas: ['legs', 'hips'],
  care: ['knees', 'hips'],
};
