import { arm, both, foot, leg, mirror, palm, vary, type Pose } from '../figure/pose';
import type { Cue, Exercise } from './exercise';
import { HAND } from './hands';
import { PLANK, STEP_TO_PLANK } from './planks';
import { ONE_FOOT_BACK, PROFILE, SQUAT } from './standing';
import { allFours, KNEE_PLANK, STAND, standing, WIDE, wideStance } from './stations';

// The brisker moves of the workouts. None of them jumps.

const [PLANTED] = STAND.legs;
const DRILL = {
  station: standing,
  holdSec: 32,
  leave: 'And rest.',
  areas: ['legs'],
  care: [],
} satisfies Partial<Exercise>;

const repeating = (beatSec: number, ...poses: Pose[]): Exercise['flow'] => ({
  beatSec,
  cues: poses.map((pose): Cue => ['', pose]),
});
const alternating = (beatSec: number, left: Pose, between: Pose): Exercise['flow'] =>
  repeating(beatSec, left, between, mirror(left), between);

const READY = vary(STAND, { view: 32, arms: both(arm(30, 10, 42)) });

export const march: Exercise = {
  ...DRILL,
  title: 'March',
  role: 'warm-up',
  enter: [['March on the spot. Lift one knee, then the other, and swing your arms.', READY]],
  flow: alternating(
    0.5,
    vary(READY, {
      hips: [0, 91, -2],
      legs: [leg(34, 0, 62), PLANTED],
      arms: [arm(-12, 0, 42), arm(62, 0, 36)],
    }),
    READY,
  ),
  tips: ['Land softly, and find a rhythm that you enjoy.'],
  easier: 'Keep your toes down, and lift only your heels.',
};

const FRONT = vary(STAND, { view: 86 });

export const stepJacks: Exercise = {
  ...DRILL,
  title: 'Step jacks',
  enter: [
    ['Tap one foot out to the side as both arms swing up. Step in, and change sides.', FRONT],
  ],
  flow: alternating(
    1,
    vary(FRONT, {
      hips: [0, 86, -3],
      legs: [foot(11, 48, 30, 15), PLANTED],
      arms: both(arm(148, 88)),
    }),
    FRONT,
  ),
  tips: ['Out, and in. You should still be able to talk.'],
  easier: 'Lift your arms only to shoulder height.',
  areas: ['legs', 'shoulders'],
  care: ['shoulders'],
};

const GUARD = vary(STAND, { hips: [-3, 87, 0], tilt: [6, 0, 0], arms: both(HAND.guard), view: 36 });

export const punches: Exercise = {
  ...DRILL,
  title: 'Cross punches',
  enter: [
    [
      'Soften your knees, and bring your hands up. Punch forward with one arm, then the other.',
      GUARD,
    ],
  ],
  flow: alternating(
    0.5,
    vary(GUARD, { spine: [4, 0, -30], head: [0, 0, 26], arms: [arm(92, -8, 51), HAND.guard] }),
    GUARD,
  ),
  tips: ['Turn from your waist, and keep your elbows soft.'],
  easier: 'Go at half the speed.',
  areas: ['shoulders', 'upper-back'],
};

const ELBOWS_WIDE = vary(STAND, { arms: both(HAND.behindHead), view: 70 });

export const kneeToElbow: Exercise = {
  ...DRILL,
  title: 'Knee to elbow',
  enter: [
    [
      'Put your hands behind your head. Lift one knee, and turn your chest toward it. Then change sides.',
      vary(ELBOWS_WIDE, { arms: both(HAND.cactus) }),
      ELBOWS_WIDE,
    ],
  ],
  flow: alternating(
    1,
    vary(ELBOWS_WIDE, { hips: [0, 90, -4], spine: [26, 0, 38], legs: [leg(54, -8, 54), PLANTED] }),
    ELBOWS_WIDE,
  ),
  tips: ['Breathe out as the knee lifts. Do not pull on your head.'],
  easier: 'Touch each knee with the opposite hand.',
  areas: ['hips', 'upper-back'],
  care: ['neck', 'dizziness'],
};

export const squats: Exercise = {
  ...DRILL,
  title: 'Squats',
  enter: [
    [
      'Sit your hips back and down, with your arms reaching forward. Then stand tall, and repeat.',
      PROFILE,
    ],
  ],
  flow: repeating(2, vary(SQUAT, { hips: [-27, 56, 0], arms: both(arm(90)) }), PROFILE),
  tips: ['Keep your heels down, and your knees in line with your toes.'],
  easier: 'Go only halfway down.',
  areas: ['legs', 'hips'],
  care: ['knees'],
};

const HANDS_ON_HIPS = vary(PROFILE, { arms: both(HAND.onHip) });

export const reverseLunges: Exercise = {
  ...DRILL,
  title: 'Reverse lunges',
  enter: [
    [
      'With your hands on your hips, step one foot back, and bend both knees. Step in, and change sides.',
      HANDS_ON_HIPS,
    ],
  ],
  flow: alternating(
    2,
    vary(ONE_FOOT_BACK, { hips: [-33, 60, 0], legs: [PLANTED, foot(-74, 10, 70)] }),
    HANDS_ON_HIPS,
  ),
  holdSec: 40,
  tips: ['Push through your front heel to come up.'],
  easier: 'Take a short step, and bend only a little.',
  areas: ['legs', 'hips'],
  care: ['knees'],
};

const PALMS_TOGETHER = vary(WIDE, { arms: both(HAND.atHeart) });

export const sideLunges: Exercise = {
  ...DRILL,
  title: 'Side lunges',
  station: wideStance,
  enter: [
    [
      'Bend one knee, and sit back toward that side. Come through the middle, and change sides.',
      PALMS_TOGETHER,
    ],
  ],
  flow: alternating(
    2,
    vary(PALMS_TOGETHER, { hips: [-17, 64, 22], tilt: [32, 0, 0], head: [-18, 0, 0] }),
    PALMS_TOGETHER,
  ),
  tips: ['Keep both feet flat, and your chest lifted.'],
  easier: 'Keep your feet closer, and bend less.',
  areas: ['hips', 'legs'],
  care: ['knees', 'hips'],
};

const ARMS_WIDE = vary(WIDE, { arms: both(HAND.wide) });

export const windmills: Exercise = {
  ...DRILL,
  title: 'Windmills',
  station: wideStance,
  enter: [
    [
      'Open your arms. Tip forward, and reach one hand toward the opposite knee. Rise, and change sides.',
      ARMS_WIDE,
    ],
  ],
  flow: alternating(
    2,
    vary(WIDE, {
      hips: [-16, 77, 0],
      tilt: [62, 0, 0],
      spine: [8, 0, 52],
      arms: [arm(158, 90), arm(-32, 80)],
    }),
    ARMS_WIDE,
  ),
  tips: ['Keep your knees soft, and your back long.'],
  easier: 'Stay upright, and turn from side to side.',
  areas: ['upper-back', 'lower-back', 'legs'],
  care: ['back', 'dizziness'],
};

export const kneePushUps: Exercise = {
  ...DRILL,
  title: 'Knee push-ups',
  station: allFours,
  enter: [
    [
      'Walk your knees back. Bend your elbows to lower your chest, then press up, and repeat.',
      KNEE_PLANK,
    ],
  ],
  flow: repeating(
    2,
    vary(KNEE_PLANK, {
      hips: [10, 17, 0],
      tilt: [74, 0, 0],
      arms: both(palm(50, 17, [-0.6, -1, 0.6])),
    }),
    KNEE_PLANK,
  ),
  holdSec: 24,
  tips: ['Move in one piece, from your head to your knees.'],
  easier: 'Keep your knees under your hips.',
  areas: ['shoulders'],
  care: ['wrists', 'shoulders'],
};

export const climbers: Exercise = {
  ...kneePushUps,
  title: 'Slow climbers',
  enter: [...STEP_TO_PLANK, ['Draw one knee toward your chest. Step back, and change sides.']],
  flow: alternating(
    1,
    vary(PLANK, {
      hips: [-2, 52, 0],
      tilt: [84, 0, 0],
      legs: [{ on: 'room', at: [-22, 24, 9], point: 45 }, PLANK.legs[1]],
    }),
    PLANK,
  ),
  tips: ['Keep your shoulders over your hands.'],
  easier: 'Stay on your hands and knees.',
};
