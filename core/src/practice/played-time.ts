import { addSpan, type Span } from './spans';

/** The distinct seconds heard in one playthrough. */
export type Played = Span<number>[];

export const MAX_PLAYED_SPANS = 200;

const COMPLETE_SHARE = 0.9;
const SLACK_SEC = 1;

/** Reports arrive late and in bunches, so one may run this far ahead of the clock. */
export const JITTER_SEC = 2;

export function playedSeconds(played: Played): number {
  return played.reduce((total, span) => total + span.to - span.from, 0);
}

export function isComplete(played: Played, durationSec: number): boolean {
  const seconds = playedSeconds(played);
  return seconds > 0 && seconds >= secondsToComplete(durationSec);
}

export function secondsToComplete(durationSec: number): number {
  return durationSec * COMPLETE_SHARE - SLACK_SEC;
}

export function maxMinutes(durationSec: number): number {
  return Math.ceil(durationSec / 60);
}

export function minutesPlayed(played: Played, durationSec: number): number {
  return Math.min(Math.round(playedSeconds(played) / 60), maxMinutes(durationSec));
}

/**
 * Credits a move of the playhead, given how many seconds the player has run since it was at
 * `from`. Any distance counts if there was time to play it, because a locked phone may report
 * nothing for minutes. A longer jump holds a seek that nobody announced, as the iOS lock screen
 * makes them, and earns only the time that passed.
 */
export function creditMove(played: Played, move: Span<number>, ranSec: number): Played {
  const to = move.to - move.from <= ranSec + JITTER_SEC ? move.to : move.from + ranSec;
  if (to <= move.from) return played;
  const spans = addSpan(played, { from: move.from, to });
  if (spans.length <= MAX_PLAYED_SPANS) return spans;
  // The span being played is kept however short, or it could never grow.
  const shortest = spans
    .filter((span) => to < span.from || to > span.to)
    .reduce((least, span) => (span.to - span.from < least.to - least.from ? span : least));
  return spans.filter((span) => span !== shortest);
}
