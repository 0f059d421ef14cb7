import { expect, test } from 'vitest';
import { isWeak, type LinkSample } from './quality';

/** One sample for each interval of 100 packets, after a first one of zeros. */
function samplesOf(intervals: Partial<LinkSample>[]): LinkSample[] {
  const calm = { packetsReceived: 0, packetsLost: 0, sentFractionLost: 0, roundTripSec: 0.05 };
  const samples = [calm];
  for (const { packetsLost = 0, ...rest } of intervals) {
    const last = samples.at(-1)!;
    samples.push({
      ...calm,
      ...rest,
      packetsReceived: last.packetsReceived + 100 - packetsLost,
      packetsLost: last.packetsLost + packetsLost,
    });
  }
  return samples;
}

const lossy = { packetsLost: 8 };

test.each([
  ['a new link', [], false],
  ['a little loss', [{ packetsLost: 7 }, { packetsLost: 7 }, { packetsLost: 7 }], false],
  ['one hiccup', [{}, { packetsLost: 60 }, {}], false],
  ['steady loss', [lossy, lossy], true],
  ['loss around a lull', [lossy, {}, lossy], true],
  ['loss that has passed', [lossy, lossy, lossy, {}, {}], false],
  ['loss on the way out', [{ sentFractionLost: 0.2 }, { sentFractionLost: 0.2 }], true],
  ['a long delay', [{ roundTripSec: 0.9 }, { roundTripSec: 1.4 }], true],
])('%s', (_, intervals, weak) => {
  expect(isWeak(samplesOf(intervals))).toBe(weak);
});
