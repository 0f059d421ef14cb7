import { arm, both, foot, palm, vary, type Arm, type Leg, type Pose } from '../figure/pose';
import { HAND } from './hands';
import type { Station } from './route';

export const STAND: Pose = {
  hips: [0, 91, 0],
  tilt: [0, 0, 0],
  spine: [0, 0, 0],
  head: [0, 0, 0],
  shrug: [0, 0, 0],
  arms: both(HAND.down),
  legs: both(foot(11, 9, 0, 5)),
  view: 45,
  pitch: 0,
  zoom: 1,
};

export const standing: Station = {
  title: 'Standing tall',
  pose: STAND,
  arrive: 'Stand tall, with your feet under your hips and your arms by your sides.',
  easier: 'Stand near a wall, and rest a hand on it.',
};

export const WIDE = vary(STAND, {
  hips: [0, 84, 0],
  arms: both(HAND.onHip),
  legs: both(foot(11, 52, 0, 18)),
  view: 88,
});

export const wideStance: Station = {
  title: 'Wide stance',
  pose: WIDE,
  arrive: 'Step your feet wide apart, and rest your hands on your hips.',
  rise: 'Step your feet back together.',
  easier: 'Keep your feet closer together.',
  parent: standing,
};

export const CHAIR = vary(STAND, {
  hips: [-36, 52, 0],
  arms: both({ ...HAND.onKnee, at: [-19, 10, 1] }),
  view: 55,
  zoom: 1.32,
});

export const onChair: Station = {
  title: 'Sitting tall',
  pose: CHAIR,
  arrive: 'Sit near the front of a steady chair, with both feet flat and your hands on your legs.',
  rise: 'Lean forward, press into your feet, and stand up.',
  easier: 'Sit further back, and let the chair support you.',
  parent: standing,
  via: [
    vary(CHAIR, { hips: [-27, 62, 0], tilt: [38, 0, 0], head: [-15, 0, 0], view: 50, zoom: 1.12 }),
  ],
};

const CROUCH = vary(STAND, {
  hips: [-10, 36, 0],
  tilt: [58, 0, 0],
  spine: [28, 0, 0],
  head: [-25, 0, 0],
  arms: both(palm(50)),
  legs: both(foot(11, 9, 38, 5)),
  view: 14,
  zoom: 1.25,
});

/** Only ever passed through. */
const crouching: Station = {
  ...standing,
  pose: CROUCH,
  parent: standing,
  via: [
    vary(STAND, {
      hips: [-22, 68, 0],
      tilt: [52, 0, 0],
      spine: [14, 0, 0],
      arms: both(arm(15)),
      view: 25,
      zoom: 1.08,
    }),
  ],
};

export const SHIN_DOWN = foot(-54, 9, 165);
export const TOES_TUCKED = foot(-45, 9, 85);

export const FOURS = vary(CROUCH, {
  hips: [0, 47, 0],
  tilt: [82, 0, 0],
  spine: [-3, 0, 0],
  head: [-6, 0, 0],
  legs: both(SHIN_DOWN),
  zoom: 1.4,
});

export const allFours: Station = {
  title: 'Tabletop',
  pose: FOURS,
  arrive: 'Come to your hands and knees. Hands under your shoulders, knees under your hips.',
  easier: 'Fold a blanket under your knees.',
  parent: crouching,
  via: [vary(FOURS, { legs: both(TOES_TUCKED), zoom: 1.35 })],
};

export const KNEE_PLANK = vary(FOURS, {
  hips: [6, 30, 0],
  tilt: [55, 0, 0],
  spine: [0, 0, 0],
  legs: both(foot(-85, 9, 165)),
});

export const PRONE = vary(FOURS, {
  hips: [6, 9, 0],
  tilt: [86, 0, 0],
  spine: [4, 0, 0],
  head: [2, 0, 0],
  arms: both(palm(44, 24, [-1, -0.7, 0.2])),
  legs: both(foot(-90.5, 9, 165)),
});

export const onFront: Station = {
  title: 'Lying on your front',
  pose: PRONE,
  arrive:
    'Walk your knees back, and lower all the way onto your front, with your hands beside your chest.',
  rise: 'Press into your hands, and lift yourself up.',
  easier: 'Put a folded blanket under your hips.',
  parent: allFours,
  via: [KNEE_PLANK],
};

const BEHIND_KNEE: Arm = {
  on: 'knee',
  at: [-7, -9, 8],
  elbow: [-0.3, -1, 0.6],
  fingers: [1, -0.1, -0.5],
};

export const SEATED = vary(CROUCH, {
  hips: [-12, 0, 0],
  tilt: [-14, 0, 0],
  spine: [14, 0, 0],
  head: [0, 0, 0],
  arms: both(BEHIND_KNEE),
  legs: both(foot(54)),
  view: 18,
  zoom: 1.4,
});

export const seated: Station = {
  title: 'Sitting, knees bent',
  pose: SEATED,
  arrive: 'Come to sit, with your knees bent and your feet flat in front of you.',
  easier: 'Sit on the edge of a cushion.',
  parent: crouching,
  via: [
    vary(SEATED, {
      hips: [-26, 22, 0],
      tilt: [18, 0, 0],
      spine: [26, 0, 0],
      arms: both(arm(70, 10)),
      legs: both(foot(16, 9, 0, 5)),
      zoom: 1.3,
    }),
    vary(SEATED, { hips: [-22, 0, 0], tilt: [-8, 0, 0], spine: [28, 0, 0], legs: both(foot(24)) }),
  ],
};

const crossed = (x: number): Leg => ({ on: 'room', at: [x, 5, -9], point: 45, turnout: 68 });

const CROSS_LEGGED = vary(SEATED, {
  tilt: [0, 0, 0],
  spine: [0, 0, 0],
  arms: both({
    ...HAND.onKnee,
    at: [-3, 8, -4],
    elbow: [-1, -0.4, 0.1],
    fingers: [0.7, -0.5, 0.55],
  }),
  legs: [crossed(22), crossed(11)],
  view: 84,
  zoom: 1.55,
});

export const crossLegged: Station = {
  title: 'Easy seat',
  pose: CROSS_LEGGED,
  arrive: 'Sit with your legs loosely crossed, and rest your hands on your knees.',
  easier: 'Sit on a cushion, so that your hips are higher than your knees.',
  parent: seated,
};

export const SUPINE = vary(SEATED, {
  tilt: [-93, 0, 0],
  spine: [3, 0, 0],
  head: [-4, 0, 0],
  arms: both({ on: 'room', at: [-8, 0, 27], elbow: [-0.3, 0, 1] }),
  legs: both(foot(48)),
  view: 12,
});

export const onBack: Station = {
  title: 'Lying on your back',
  pose: SUPINE,
  arrive:
    'Lie down on your back, with your knees bent, your feet flat and your arms by your sides.',
  rise: 'Hold behind your legs, and slowly come up to sit.',
  easier: 'Rest your head on a thin cushion.',
  parent: seated,
  via: [
    vary(SEATED, {
      tilt: [-68, 0, 0],
      spine: [42, 0, 0],
      head: [14, 0, 0],
      arms: both({ ...BEHIND_KNEE, at: [-14, -12, 9] }),
    }),
  ],
};
