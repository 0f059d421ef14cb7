import type { SKRSContext2D } from '@napi-rs/canvas';
import { interpolateRgb } from 'd3-interpolate';
import { polygonHull } from 'd3-polygon';
import type { Camera } from '../figure/pose';
import { clamp, dot, ROOM, sub, turn, type Frame, type Vec } from '../figure/space';

const CAMERA_DISTANCE = 620;
const CAMERA_HEIGHT = 85;

export type Point = [x: number, y: number];
export type Shades = readonly [shade: string, light: string];

export interface Ball {
  at: Vec;
  radius: number;
}

/** Something to draw once everything behind it is drawn. */
export interface Layer {
  depth: number;
  draw: () => void;
}

/** Draws solids in the room as flat shapes, in centimetres from the middle of the floor. */
export class Pen {
  private readonly camera: Frame;

  constructor(
    readonly context: SKRSContext2D,
    { view, pitch }: Camera,
  ) {
    this.camera = turn(turn(ROOM, [0, 0, -view]), [0, -pitch, 0]);
  }

  /** How far towards the camera. */
  depth(at: Vec): number {
    return dot(at, this.camera.left);
  }

  private nearness(at: Vec): number {
    return CAMERA_DISTANCE / (CAMERA_DISTANCE - this.depth(at));
  }

  project(at: Vec): Point {
    const size = this.nearness(at);
    return [
      dot(at, this.camera.forward) * size,
      (CAMERA_HEIGHT - dot(at, this.camera.up)) * size - CAMERA_HEIGHT,
    ];
  }

  /** Lighter nearer the camera than `middle`, so that overlapping limbs stay apart. */
  shade([shade, light]: Shades, at: Vec, middle: Vec): string {
    return interpolateRgb(shade, light)(clamp(0.6 + this.depth(sub(at, middle)) / 48));
  }

  /** Fills the outlines of several convex solids as one shape. */
  solids(solids: Vec[][], colour: string): void {
    const { context } = this;
    context.beginPath();
    for (const solid of solids) {
      const outline = polygonHull(solid.map((at) => this.project(at))) ?? [];
      outline.forEach((point, index) => context[index ? 'lineTo' : 'moveTo'](...point));
      context.closePath();
    }
    context.fillStyle = colour;
    context.fill();
  }

  /** Fills a smooth skin over a row of balls, fading from one colour to another. */
  chain(balls: [Ball, ...Ball[]], colour: string, endColour = colour): void {
    const { context } = this;
    const circles = balls.map(({ at, radius }) => ({
      centre: this.project(at),
      radius: radius * this.nearness(at),
    }));
    context.beginPath();
    circles.forEach((circle, index) => {
      const next = circles[index + 1] ?? circle;
      const [x, y] = [next.centre[0] - circle.centre[0], next.centre[1] - circle.centre[1]];
      const heading = Math.atan2(y, x);
      const flare = Math.acos(clamp((circle.radius - next.radius) / (Math.hypot(x, y) || 1), -1));
      const [near, far] = [heading + flare, heading - flare];
      context.moveTo(...circle.centre);
      context.arc(...circle.centre, circle.radius, near, far + 2 * Math.PI);
      context.arc(...next.centre, next.radius, far, near);
      context.arc(...circle.centre, circle.radius, near, near);
      context.closePath();
    });
    const [start, end] = [this.project(balls[0].at), this.project((balls.at(-1) ?? balls[0]).at)];
    const fade = context.createLinearGradient(...start, end[0] + 0.01, end[1]);
    fade.addColorStop(0, colour);
    fade.addColorStop(1, endColour);
    context.fillStyle = fade;
    context.fill();
  }

  line(points: Vec[], width: number, colour: string): void {
    const { context } = this;
    context.beginPath();
    for (const at of points) context.lineTo(...this.project(at));
    Object.assign(context, { lineWidth: width, lineCap: 'round', lineJoin: 'round' });
    context.strokeStyle = colour;
    context.stroke();
  }
}
