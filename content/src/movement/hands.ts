import { arm, type Arm } from '../figure/pose';

/** Places for a hand that many poses share. */
export const HAND = {
  down: arm(7, 70, 52.4),
  overhead: { ...arm(171, 35), elbow: [0.3, 0, 1] },
  wide: arm(90, 88),
  atHeart: { on: 'chest', at: [17, -21, 2.4], elbow: [-0.1, -1, 0.8], fingers: [0.25, 1, -0.08] },
  onHip: { on: 'hips', at: [0, 15, 17], elbow: [-0.5, 0, 1], fingers: [0.7, -0.5, -0.5] },
  onKnee: { on: 'knee', at: [-11, 9, -2], elbow: [-0.7, -0.5, 0.4], fingers: [1, -0.2, 0.1] },
  onShin: { on: 'knee', at: [7, -3, 3] },
  cactus: { on: 'chest', at: [2, 19, 43], elbow: [0, -1, 0.6] },
  elbowsIn: { on: 'chest', at: [27, 17, 7], elbow: [0.6, -1, 0.1] },
  behindHead: { on: 'head', at: [-7, -3, 11], elbow: [0.2, 0.2, 1], fingers: [-0.3, 0.2, -1] },
  guard: { on: 'chest', at: [22, -8, 13], elbow: [0, -1, 0.3] },
} satisfies Record<string, Arm>;
