import type { Chapter, Session } from '../catalog/entities';

export interface PoseMoment {
  number: number;
  current: Chapter;
  previous: Chapter | undefined;
  next: Chapter | undefined;
  leftSec: number;
  lengthSec: number;
}

/** A player may land a frame short of where it was sent. */
const SEEK_SHORTFALL_SEC = 0.25;

/** `undefined` before the first pose, and in a class that has none. */
export function poseAt(
  { chapters, durationSec }: Pick<Session, 'chapters' | 'durationSec'>,
  positionSec: number,
): PoseMoment | undefined {
  const number = chapters.filter(
    (pose) => pose.startSec <= positionSec + SEEK_SHORTFALL_SEC,
  ).length;
  const [previous, current, next] = [chapters[number - 2], chapters[number - 1], chapters[number]];
  if (!current) return undefined;
  const endSec = next?.startSec ?? durationSec;
  const lengthSec = endSec - current.startSec;
  const leftSec = Math.max(0, Math.min(lengthSec, endSec - positionSec));
  return { number, current, previous, next, leftSec, lengthSec };
}
