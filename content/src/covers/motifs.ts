import { Path2D, type Canvas } from '@napi-rs/canvas';
import { PALETTE } from '../art/palette';
import { pictureCanvas } from './picture';

const { ink, indigo, top: violet, lilac, blush, gold, white } = PALETTE;

/** An SVG path in a box from -50 to 50. It is filled, or stroked when it has a width. */
type Shape = readonly [colour: string, path: string, strokeWidth?: number];

const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
const sparkle = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`;
const wave = (x: number, y: number, crests: number): string =>
  `M${x} ${y}${'q7 -9 14 0q7 9 14 0'.repeat(crests)}`;
const pine = (x: number, y: number, size: number): string =>
  `M${x} ${y}${[
    [3, 5],
    [-1.4, 0],
    [3, 5],
    [-3.9, 0],
    [0, 2],
    [-1.4, 0],
    [0, -2],
    [-3.9, 0],
    [3, -5],
    [-1.4, 0],
  ]
    .map(([dx = 0, dy = 0]) => `l${dx * size} ${dy * size}`)
    .join('')}z`;

const MOTIFS = {
  lotus: [
    [lilac, 'M0 28C-26 32 -44 18 -50 2C-28 -4 -10 8 0 28C10 8 28 -4 50 2C44 18 26 32 0 28z'],
    [violet, 'M0 28C-26 22 -34 -2 -32 -22C-12 -16 0 4 0 28C0 4 12 -16 32 -22C34 -2 26 22 0 28z'],
    [ink, 'M0 28C-20 10 -18 -18 0 -38C18 -18 20 10 0 28z'],
    [indigo, 'M-22 39h44', 3.5],
  ],
  stones: [
    [ink, oval(0, 28, 38, 14)],
    [indigo, oval(-2, 3, 28, 12)],
    [violet, oval(2, -18, 19, 9.5)],
    [blush, oval(0, -34, 11, 7)],
  ],
  ripples: [
    [lilac, oval(0, 0, 42), 4],
    [violet, oval(0, 0, 29), 5],
    [indigo, oval(0, 0, 16), 5],
    [ink, oval(0, 0, 6)],
  ],
  sunrise: [
    [gold, 'M-25 12a25 25 0 0 1 50 0z'],
    [gold, 'M0 -24v-12M-25 -14l-9 -9M25 -14l9 -9M-36 6l-10 -2M36 6l10 -2', 4.5],
    [ink, 'M-44 20h88', 5],
    [violet, 'M-28 31h56', 5],
    [lilac, 'M-12 42h24', 5],
  ],
  heart: [
    [violet, 'M0 42C-62 2 -40 -52 0 -22C40 -52 62 2 0 42z'],
    [blush, 'M0 22C-32 1 -21 -26 0 -9C21 -26 32 1 0 22z'],
    [gold, sparkle(38, -38, 9)],
  ],
  moon: [
    [ink, 'M-4 -40A40 40 0 1 0 38 14A34 34 0 0 1 -4 -40z'],
    [gold, sparkle(22, -18, 12) + sparkle(40, -34, 6)],
    [violet, sparkle(43, -4, 5)],
  ],
  mountain: [
    [lilac, 'M-6 36L24 -8L50 36z'],
    [ink, 'M-48 36L-8 -26L32 36z'],
    [white, 'M-8 -26L-20 -7L-13 -10L-8 -4L-3 -10L4 -7z'],
    [ink, 'M-8 -24v-22', 2.4],
    [gold, 'M-7 -47l20 6l-20 7z'],
  ],
  sprout: [
    [ink, 'M0 18C0 4 -1 -2 2 -12', 4],
    [violet, 'M1 -8C0 -34 18 -44 40 -42C40 -20 26 -6 1 -8z'],
    [indigo, 'M-1 2C-22 4 -36 -8 -36 -26C-16 -28 -1 -18 -1 2z'],
    [ink, 'M-22 16h44l-6 28h-32z'],
  ],
  list: [
    [ink, 'M-26 -42h52q8 0 8 8v68q0 8 -8 8h-52q-8 0 -8 -8v-68q0 -8 8 -8z'],
    [gold, 'M-23 -22l5 5l9 -10', 4],
    [white, 'M0 -22h22', 4],
    [lilac, `M0 0h22M0 22h14${oval(-17, 0, 4)}${oval(-17, 22, 4)}`, 3.5],
  ],
  house: [
    [violet, 'M-30 -4L0 -30L30 -4v42h-60z'],
    [ink, 'M-41 0L0 -36L41 0', 7],
    [gold, 'M-9 38v-18a9 9 0 0 1 18 0v18z'],
    [white, oval(0, -7, 5.5)],
  ],
  conversation: [
    [violet, `${oval(16, 12, 30, 23)}M24 30l18 12l-4 -22z`],
    [ink, `${oval(-14, -14, 32, 25)}M-38 -2l-4 22l20 -14z`],
    [white, oval(-27, -14, 3.6) + oval(-14, -14, 3.6) + oval(-1, -14, 3.6)],
  ],
  rain: [
    [ink, 'M-26 8a17 17 0 0 1 -1 -34a25 25 0 0 1 47 -2a18 18 0 0 1 4 36z'],
    [indigo, 'M-20 19l-4 11M2 19l-4 11M24 19l-4 11', 4.5],
    [lilac, 'M-13 34l-4 11M9 34l-4 11', 4.5],
  ],
  waves: [
    [gold, oval(18, -32, 11)],
    [lilac, wave(-42, -4, 3), 5.5],
    [indigo, wave(-42, 14, 3), 5.5],
    [ink, wave(-28, 32, 2), 5.5],
  ],
  pines: [
    [gold, oval(30, -34, 8)],
    [lilac, pine(-28, -14, 4.3)],
    [violet, pine(27, -12, 4.1)],
    [ink, pine(-1, -40, 6.6)],
  ],
  notes: [
    [ink, 'M-16 26V-24L28 -36V16', 5],
    [ink, 'M-16 -24L28 -36v14L-16 -10z'],
    [violet, oval(-26, 27, 12.5, 10) + oval(18, 17, 12.5, 10)],
    [gold, sparkle(-36, -26, 9) + sparkle(43, -6, 5)],
  ],
} satisfies Record<string, Shape[]>;

export type Motif = keyof typeof MOTIFS;

export function drawMotif(motif: Motif): Canvas {
  const canvas = pictureCanvas();
  const context = canvas.getContext('2d');
  context.scale(3.2, 3.2);
  const shapes: Shape[] = MOTIFS[motif];
  for (const [colour, path, lineWidth] of shapes) {
    Object.assign(context, {
      fillStyle: colour,
      strokeStyle: colour,
      lineCap: 'round',
      lineJoin: 'round',
      lineWidth: lineWidth ?? 1,
    });
    if (lineWidth) context.stroke(new Path2D(path));
    else context.fill(new Path2D(path));
  }
  return canvas;
}
