import { interpolateBasis } from 'd3-interpolate';
import { add, along, place, radians, scale, steps, type Frame, type Vec } from '../figure/space';
import { HEAD_RADIUS } from '../figure/trunk';
import { PALETTE } from './palette';
import type { Pen } from './pen';

/** A direction from the middle of the head: degrees round from the nose, and down from the crown. */
function onHead(round: number, down: number): Vec {
  const level = Math.sin(radians(down));
  return [
    level * Math.cos(radians(round)),
    Math.cos(radians(down)),
    level * Math.sin(radians(round)) * 0.86,
  ];
}

const skull = (round: number, down: number, lift = 0): Vec =>
  scale(onHead(round, down), HEAD_RADIUS - 0.4 + lift);
const bothSides = (points: Vec[]): Vec[] =>
  points.flatMap(([x, y, z]) => [[x, y, z] as const, [x, y, -z] as const]);

const CHIN: Vec = [5.4, -8.5, 0];
const FACE = steps(20).flatMap((round) =>
  steps(10).flatMap((down) => [
    skull(round * 360, down * 180),
    add(CHIN, onHead(round * 360, down * 180), 2.9),
    add([2.4, -3.8, 0], onHead(round * 360, down * 180), 6.9),
  ]),
);
const NOSE = bothSides([
  [8.8, 0, 0.4],
  [10.6, -3.4, 0.3],
  [10.4, -4.1, 0.3],
  [8, -5, 1.2],
]);

/** How far down the hair comes, from the parting round to the nape. */
const HAIRLINE = interpolateBasis([50, 58, 76, 98, 94, 122, 136, 140, 140]);
const HAIR = steps(39).flatMap((turn) =>
  steps(7)
    .slice(1)
    .map((drop) => {
      const corner = (round: number, part: number): Vec =>
        skull(round, part * HAIRLINE(Math.abs(((round + 180) % 360) - 180) / 180), 1);
      const [round, top] = [turn * 351, drop - 1 / 7];
      return [
        corner(round, top),
        corner(round + 9, top),
        corner(round + 9, drop),
        corner(round, drop),
      ] as const;
    }),
);
const BUN = { at: [-4.6, 11, 0], radius: 4.5 } as const;

/** Closed eyes and a slight smile, each with the way that it faces. */
const FEATURES = [
  ...[1, -1].map((side) => ({
    facing: onHead(42 * side, 90),
    points: steps(4).map((t) => skull(side * (16 + 22 * t), 95 + 4 * Math.sin(Math.PI * t))),
  })),
  ...[1, -1].map((side) => ({
    facing: onHead(40 * side, 90),
    points: steps(3).map((t): Vec => [8.3 - 0.5 * t * t, -6.9 + 0.5 * t * t, side * 1.7 * t]),
  })),
];

export function drawHead(pen: Pen, head: Frame, skin: string): void {
  const placed = (points: readonly Vec[]): Vec[] => points.map((point) => place(head, point));
  const faces = (way: Vec): boolean => pen.depth(along(head, way)) > 0;
  const drawBun = (): void => pen.chain([{ ...BUN, at: place(head, BUN.at) }], PALETTE.hair);

  drawBun();
  pen.solids([placed(HAIR.map(([, , corner]) => corner))], PALETTE.hair);
  pen.solids([placed(FACE), placed(NOSE)], skin);
  for (const { facing, points } of FEATURES) {
    if (faces(facing)) pen.line(placed(points), 0.5, PALETTE.features);
  }
  const near = HAIR.filter((patch) => patch.some(faces));
  pen.solids(near.map(placed), PALETTE.hair);
}
