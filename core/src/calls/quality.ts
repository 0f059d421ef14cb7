/** Totals since the link began, except the last two, which are the other side's latest report. */
export interface LinkSample {
  packetsReceived: number;
  packetsLost: number;
  sentFractionLost: number;
  roundTripSec: number;
}

/** Speech starts to break up at about this loss, and people talk over each other at this delay. */
const POOR_LOSS = 0.08;
const POOR_ROUND_TRIP_SEC = 0.8;

/** How many samples `isWeak` looks at. */
export const SAMPLES_KEPT = 4;

function isPoor(before: LinkSample, after: LinkSample): boolean {
  const lost = after.packetsLost - before.packetsLost;
  const expected = lost + after.packetsReceived - before.packetsReceived;
  const loss = Math.max(expected > 0 ? lost / expected : 0, after.sentFractionLost);
  return loss >= POOR_LOSS || after.roundTripSec >= POOR_ROUND_TRIP_SEC;
}

/** Two poor intervals of the last three: one hiccup shows no notice, and one lull hides none. */
export function isWeak(samples: LinkSample[]): boolean {
  const recent = samples.slice(-SAMPLES_KEPT);
  const poor = recent.filter((after, index) => {
    const before = recent[index - 1];
    return before !== undefined && isPoor(before, after);
  });
  return poor.length >= 2;
}
