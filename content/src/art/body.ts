import { interpolateBasis } from 'd3-interpolate';
import { BALL, HEEL, type PlacedArm, type PlacedLeg } from '../figure/limbs';
import type { Skeleton } from '../figure/skeleton';
import * as v from '../figure/space';
import type { Vec } from '../figure/space';
import { drawHead } from './head';
import { PALETTE } from './palette';
import type { Ball, Layer, Pen, Shades } from './pen';

// Radii along each bone, in centimetres.
const THIGH = interpolateBasis([8.8, 9, 8, 6.6, 5]);
const CALF = interpolateBasis([5, 5.3, 5.9, 4.4, 3.2, 2.9]);
const UPPER_ARM = interpolateBasis([4.1, 4.1, 3.7, 3.4, 3]);
const FOREARM = interpolateBasis([3, 3.5, 3, 2.2, 1.9]);
const HAND = interpolateBasis([1.9, 2.9, 2.5, 1.7, 1.1]);

const WAIST_RING = 13;
const NECKLINE_RING = 26;
/** From the neckline to the top of the shoulder. */
const STRAP: Vec[] = [
  [7.4, -12, 8],
  [5.4, -6, 8.4],
  [3.2, -2.8, 8.8],
  [0, -1.2, 9],
];
const CUFF = 0.84;

type Profile = (t: number) => number;

function flesh(from: Vec, to: Vec, radius: Profile, start = 0, end = 1): [Ball, ...Ball[]] {
  const ball = (t: number): Ball => ({ at: v.between(from, to, t), radius: radius(t) });
  return [
    ball(start),
    ...v
      .steps(8)
      .slice(1)
      .map((t) => ball(v.mix(start, end, t))),
  ];
}

function drawShaded(pen: Pen, balls: [Ball, ...Ball[]], shades: Shades, middle: Vec): void {
  const end = balls.at(-1) ?? balls[0];
  pen.chain(balls, pen.shade(shades, balls[0].at, middle), pen.shade(shades, end.at, middle));
}

function drawFoot(pen: Pen, { foot, joint, end }: PlacedLeg, middle: Vec): void {
  const skin = pen.shade(PALETTE.skin, end, middle);
  const heel = { ...HEEL, at: v.place(foot, HEEL.at) };
  const ball = { ...BALL, at: v.place(foot, BALL.at) };
  // Toes bend back as the floor presses on them.
  const pressure = v.clamp(-foot.forward[1]) * v.clamp((8 - ball.at[1]) / 5);
  const toes = v.add(ball.at, v.rotate(foot.forward, foot.up, 70 * pressure), 4.6);
  pen.chain([{ at: end, radius: 3 }, heel, ball, { at: v.atLeast(toes, 1.5), radius: 1.5 }], skin);
  pen.chain([{ at: v.place(foot, [0.6, -1, 0]), radius: 3.3 }, ball], skin);
  pen.chain(flesh(joint, end, CALF, CUFF - 0.1), skin);
}

function legLayers(pen: Pen, leg: PlacedLeg, middle: Vec): Layer[] {
  const { root, joint, end } = leg;
  return [
    {
      depth: pen.depth(v.between(root, joint, 0.5)) - 3,
      draw: () => drawShaded(pen, flesh(root, joint, THIGH), PALETTE.leggings, middle),
    },
    {
      depth: pen.depth(v.between(joint, end, 0.5)) - 3,
      draw() {
        drawFoot(pen, leg, middle);
        drawShaded(pen, flesh(joint, end, CALF, 0, CUFF), PALETTE.leggings, middle);
      },
    },
  ];
}

function armLayers(pen: Pen, { root, joint, end, fingertips }: PlacedArm, middle: Vec): Layer[] {
  const draw = (from: Vec, to: Vec, radius: Profile): void =>
    drawShaded(pen, flesh(from, to, radius), PALETTE.skin, middle);
  return [
    { depth: pen.depth(v.between(root, joint, 0.3)) + 5, draw: () => draw(root, joint, UPPER_ARM) },
    {
      depth: pen.depth(v.between(joint, end, 0.7)) + 5,
      draw() {
        draw(joint, end, FOREARM);
        draw(end, fingertips, HAND);
      },
    },
  ];
}

function drawTrunk(pen: Pen, { rings, hips, chest, head }: Skeleton, skin: string): void {
  const slices = rings.slice(1).map((ring, index) => [...ring, ...(rings[index] ?? [])]);
  pen.solids(slices.slice(0, WAIST_RING + 1), pen.shade(PALETTE.leggings, hips.at, hips.at));
  pen.solids(slices.slice(WAIST_RING, NECKLINE_RING + 1), PALETTE.top);
  pen.solids(slices.slice(NECKLINE_RING), skin);
  const nape = v.place(head, [-1.6, -6, 0]);
  pen.chain(
    [
      { at: v.place(chest, [0, 1, 0]), radius: 4.4 },
      { at: nape, radius: 3.7 },
    ],
    skin,
  );

  for (const side of [1, -1]) {
    for (const face of [1, -1]) {
      if (pen.depth(v.along(chest, [face, 0.25, side * 0.35])) < 0) continue;
      const strap = STRAP.map(([x, y, z]) => v.place(chest, [x * face, y, z * side]));
      pen.line(strap, 3.6, PALETTE.top);
    }
  }
}

export function bodyLayers(pen: Pen, skeleton: Skeleton): Layer[] {
  const { hips, chest, head, arms, legs } = skeleton;
  const skin = pen.shade(PALETTE.skin, chest.at, chest.at);
  const depth = pen.depth(v.between(hips.at, chest.at, 0.5));
  return [
    { depth, draw: () => drawTrunk(pen, skeleton, skin) },
    { depth: Math.max(depth, pen.depth(head.at)) + 0.1, draw: () => drawHead(pen, head, skin) },
    ...legs.flatMap((leg) => legLayers(pen, leg, hips.at)),
    ...arms.flatMap((arm) => armLayers(pen, arm, chest.at)),
  ];
}
