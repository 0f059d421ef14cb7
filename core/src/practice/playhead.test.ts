import fc from 'fast-check';
import { expect, test } from 'vitest';
import { playedSeconds } from './played-time';
import { afterLaps, afterReport, afterSeek, playheadAt, withSpeed } from './playhead';

const DURATION = 600;
const seconds = fc.integer({ min: 1, max: 200 });
const step = fc.oneof(
  fc.record({ kind: fc.constant('play'), seconds, reported: fc.boolean() }),
  fc.record({ kind: fc.constant('rest'), seconds }),
  fc.record({ kind: fc.constant('seek'), to: fc.integer({ min: 0, max: DURATION }) }),
  fc.record({ kind: fc.constant('lock-screen skip'), by: fc.constantFrom(-10, 10, 300) }),
);

/** Plays the steps on a model that knows every second heard, and on the playhead. */
function perform(steps: (typeof step extends fc.Arbitrary<infer Step> ? Step : never)[]) {
  const heard = new Set<number>();
  let [position, now] = [0, 0];
  let head = withSpeed(playheadAt(0, []), 1, now);
  const report = () => (head = afterReport(head, position, now));

  for (const step of steps) {
    if (step.kind === 'play') {
      for (let left = step.seconds; left > 0 && position < DURATION; left--) {
        heard.add(position++);
        now += 1000;
        if (step.reported) report();
      }
    } else if (step.kind === 'rest') {
      head = withSpeed(head, 0, now);
      head = withSpeed(head, 1, (now += step.seconds * 1000));
    } else if (step.kind === 'seek') {
      head = afterSeek(report(), (position = step.to), now);
    } else if (position + step.by >= 0 && position + step.by <= DURATION) {
      report();
      position += step.by;
      report();
    }
  }
  return { heard: heard.size, earned: playedSeconds(report().played) };
}

test('no mix of seeks, pauses and silences earns unplayed time, or loses played time', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const { heard, earned } = perform(steps);
      expect(earned).toBe(heard);
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('a pause that is reported before the position still counts the time run', () => {
  const playing = withSpeed(playheadAt(30, [{ from: 0, to: 30 }]), 1, 0);
  const paused = withSpeed(playing, 0, 570_000);

  expect(afterReport(paused, 600, 900_000).played).toEqual([{ from: 0, to: 600 }]);
});

test('time spent paused does not cover a skip', () => {
  const paused = withSpeed(withSpeed(playheadAt(0, []), 1, 0), 0, 5000);

  expect(afterReport(paused, 590, 900_000).played).toEqual([{ from: 0, to: 5 }]);
});

test.each([
  [100, 500, 100],
  [300, 100, 300],
  [1000, 200, 600],
])(
  'a repeating player, silent for %d s from 400 s, is at %d s and has played %d',
  (silence, at, sec) => {
    const [head, now] = [withSpeed(playheadAt(400, []), 1, 0), silence * 1000];
    expect(playedSeconds(afterReport(afterLaps(head, DURATION, now), at, now).played)).toBe(sec);
  },
);
