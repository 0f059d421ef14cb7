interface Numbered {
  seq: number;
}

/**
 * Joins fetched history, newest first, with messages that the socket brought, in any order and
 * perhaps twice. `hasGap` means that one was missed, and the history must be fetched again.
 */
export function timelineOf<Item extends Numbered>(
  history: Item[],
  arrived: Item[],
): { messages: Item[]; hasGap: boolean } {
  const newestFetched = history[0]?.seq ?? 0;
  const bySeq = new Map(
    arrived.filter(({ seq }) => seq > newestFetched).map((item) => [item.seq, item]),
  );
  const newer = [...bySeq.values()].sort((a, b) => b.seq - a.seq);
  const newest = newer[0]?.seq ?? newestFetched;
  return { messages: [...newer, ...history], hasGap: newest - newestFetched !== newer.length };
}
