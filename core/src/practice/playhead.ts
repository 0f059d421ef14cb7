import { creditMove, JITTER_SEC, type Played } from './played-time';

/** Follows a player's reports and works out which seconds were really played. Times are in ms. */
export interface Playhead {
  positionSec: number;
  played: Played;
  /** Seconds of media per second: 0 while paused or buffering. */
  speed: number;
  speedSince: number;
  /** Seconds run between the last report and `speedSince`. */
  ranSec: number;
}

export function playheadAt(positionSec: number, played: Played): Playhead {
  return { positionSec, played, speed: 0, speedSince: 0, ranSec: 0 };
}

function ranUntil(head: Playhead, now: number): number {
  return head.ranSec + (head.speed * Math.max(0, now - head.speedSince)) / 1000;
}

export function withSpeed(head: Playhead, speed: number, now: number): Playhead {
  return { ...head, speed, speedSince: now, ranSec: ranUntil(head, now) };
}

export function afterSeek(head: Playhead, positionSec: number, now: number): Playhead {
  return { ...head, positionSec, speedSince: now, ranSec: 0 };
}

export function afterReport(head: Playhead, positionSec: number, now: number): Playhead {
  const move = { from: head.positionSec, to: positionSec };
  const played = creditMove(head.played, move, ranUntil(head, now));
  return { ...afterSeek(head, positionSec, now), played };
}

/** Moves a repeating player on through each end that it has passed with no report. */
export function afterLaps(head: Playhead, durationSec: number, now: number): Playhead {
  const beyondSec = ranUntil(head, now) - (durationSec - head.positionSec);
  if (beyondSec <= JITTER_SEC) return head;
  const atEnd = afterReport(head, durationSec, now);
  const wholeLap = { from: 0, to: beyondSec < durationSec ? 0 : durationSec };
  const played = creditMove(atEnd.played, wholeLap, beyondSec);
  return { ...atEnd, played, positionSec: 0, ranSec: beyondSec % durationSec };
}
