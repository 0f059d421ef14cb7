import { arm, both, foot, leg, palm, vary } from '../figure/pose';
import type { Exercise } from './exercise';
import { HAND } from './hands';
import { allFours, FOURS, SHIN_DOWN, TOES_TUCKED } from './stations';

const COW = vary(FOURS, {
  hips: [1, 47, 0],
  tilt: [102, 0, 0],
  spine: [-52, 0, 0],
  head: [-12, 0, 0],
});
const CAT = vary(FOURS, {
  hips: [2, 47, 0],
  tilt: [46, 0, 0],
  spine: [76, 0, 0],
  head: [34, 0, 0],
});

export const catAndCow: Exercise = {
  title: 'Cat and cow',
  station: allFours,
  role: 'warm-up',
  enter: [['We will move the spine with the breath. Start by gently rounding your back.', CAT]],
  flow: {
    beatSec: 4,
    cues: [
      ['Breathe in, and let your belly drop.', COW],
      ['Breathe out, and round your back.', CAT],
    ],
  },
  holdSec: 40,
  tips: ['Carry on at your own pace. Let the movement travel along your whole spine.'],
  leave: 'Come back to a flat back.',
  easier: 'Make the movement smaller, or rest on your forearms.',
  areas: ['upper-back', 'lower-back'],
  care: ['wrists', 'knees'],
};

export const childsPose: Exercise = {
  title: "Child's pose",
  station: allFours,
  role: 'rest',
  enter: [
    [
      'Sink your hips back toward your heels. Keep your arms long, and let your head come down.',
      vary(FOURS, {
        hips: [-39, 25, 0],
        tilt: [66, 0, 0],
        spine: [54, 0, 0],
        head: [-4, 0, 0],
        arms: both(palm(50, 17, [0, 0, 1])),
      }),
    ],
  ],
  holdSec: 24,
  tips: ['Send your breath into your back. Feel it widen, and soften.'],
  leave: 'Slowly rise to your hands and knees.',
  easier: 'Take your knees wider, and put a cushion under your head.',
  areas: ['lower-back', 'hips'],
  care: ['knees'],
};

export const puppy: Exercise = {
  title: 'Puppy',
  station: allFours,
  enter: [
    [
      'Keep your hips above your knees, and walk your hands forward.',
      vary(FOURS, { tilt: [94, 0, 0], arms: both(palm(80)) }),
    ],
    [
      'Let your chest sink toward the floor.',
      vary(FOURS, {
        hips: [-4, 47, 0],
        tilt: [128, 0, 0],
        spine: [-12, 0, 0],
        head: [-16, 0, 0],
        arms: both(palm(85, 17, [0.5, 0, 1])),
      }),
    ],
  ],
  holdSec: 24,
  tips: ['Feel the length from your hips to your fingers. Keep your neck soft.'],
  leave: 'Lift your chest, and walk your hands back.',
  easier: 'Rest your forearms and forehead on a cushion.',
  areas: ['shoulders', 'upper-back'],
  care: ['shoulders', 'knees'],
};

export const threadTheNeedle: Exercise = {
  title: 'Thread the needle',
  station: allFours,
  enter: [
    [
      'Reach your {side} arm out to the side, and up.',
      vary(FOURS, { spine: [0, 0, 25], arms: [arm(85, 85), palm(50)], view: 35 }),
      vary(FOURS, {
        spine: [0, 0, 55],
        head: [0, 0, 25],
        arms: [arm(168, 85), palm(50)],
        view: 35,
      }),
    ],
    [
      'Now slide it under your {other} arm, and lower your shoulder and the side of your head.',
      vary(FOURS, { arms: [arm(25, 60, 38), palm(50)], view: 35 }),
      vary(FOURS, {
        tilt: [116, 0, -10],
        spine: [12, 0, -52],
        head: [-14, -12, -22],
        arms: [
          { on: 'room', at: [36, 0, -44], elbow: [0, -1, 0.2] },
          palm(62, 22, [-0.2, -1, 0.8]),
        ],
        view: 42,
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Keep the weight off your neck. Breathe between your shoulders.'],
  leave: 'Press into your {other} hand, unwind, and bring both hands down.',
  easier: 'Rest your shoulder and head on a cushion.',
  areas: ['shoulders', 'upper-back', 'neck'],
  care: ['neck', 'shoulders', 'knees'],
};

export const birdDog: Exercise = {
  title: 'Bird dog',
  station: allFours,
  enter: [
    [
      'Stretch your {side} leg back, and lift it as high as your hip.',
      vary(FOURS, { legs: [leg(-90, 0, 84, 50), SHIN_DOWN] }),
    ],
    [
      'Reach your {other} arm forward.',
      vary(FOURS, { legs: [leg(-90, 0, 84, 50), SHIN_DOWN], arms: [palm(50), arm(95)] }),
    ],
  ],
  holdSec: 16,
  tips: [
    'Look at the floor, and keep your hips level.',
    'Reach long, from your fingers to your toes.',
  ],
  leave: 'Lower your hand, and then your knee.',
  easier: 'Keep both hands down, and lift only the leg.',
  areas: ['lower-back'],
  care: ['wrists', 'knees'],
};

export const hoveringTable: Exercise = {
  title: 'Hovering table',
  station: allFours,
  enter: [
    ['Tuck your toes under, and draw your belly in.', vary(FOURS, { legs: both(TOES_TUCKED) })],
    [
      'Lift your knees just off the floor.',
      vary(FOURS, { hips: [0, 57, 0], tilt: [92, 0, 0], legs: both(TOES_TUCKED) }),
    ],
  ],
  holdSec: 16,
  tips: ['Keep your back flat, and keep breathing. A little shaking is fine.'],
  leave: 'Lower your knees softly.',
  easier: 'Lift for one breath, and rest for one breath.',
  areas: ['lower-back'],
  care: ['wrists'],
};

const KNEEL = vary(FOURS, {
  tilt: [0, 0, 0],
  spine: [0, 0, 0],
  head: [0, 0, 0],
  arms: both(HAND.onHip),
  view: 20,
  zoom: 1.2,
});
const KNEE_THROUGH = vary(KNEEL, {
  hips: [0, 49, -3],
  legs: [{ on: 'room', at: [-4, 17, 22], point: 35, turnout: 15 }, SHIN_DOWN],
});
const HALF_KNEEL = vary(KNEEL, { legs: [foot(64, 11), SHIN_DOWN] });

export const lowLunge: Exercise = {
  title: 'Low lunge',
  station: allFours,
  enter: [
    [
      'Rise up onto your knees, and step your {side} foot forward.',
      KNEEL,
      KNEE_THROUGH,
      HALF_KNEEL,
    ],
    [
      'Ease your hips forward, and lift your arms.',
      vary(HALF_KNEEL, {
        hips: [20, 41, 0],
        tilt: [8, 0, 0],
        spine: [-16, 0, 0],
        head: [-6, 0, 0],
        arms: both(HAND.overhead),
      }),
    ],
  ],
  holdSec: 16,
  tips: ['Keep your front knee above your ankle.', 'Breathe into the front of your {other} hip.'],
  leave: 'Lower your arms, step back, and return to your hands and knees.',
  easier: 'Keep your hands on your front leg, and pad your back knee.',
  areas: ['hips', 'legs', 'lower-back'],
  care: ['knees', 'hips'],
};
