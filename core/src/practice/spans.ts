/** From `from` up to, but not including, `to`: seconds of a class, or dates of a calendar. */
export interface Span<Point extends number | string> {
  from: Point;
  to: Point;
}

/** Adds a span to sorted, disjoint spans, joining those that it overlaps or touches. */
export function addSpan<Point extends number | string>(
  spans: readonly Span<Point>[],
  added: Span<Point>,
): Span<Point>[] {
  const before = spans.filter((span) => span.to < added.from);
  const after = spans.filter((span) => span.from > added.to);
  const joined = spans.slice(before.length, spans.length - after.length).reduce(
    (all, span) => ({
      from: span.from < all.from ? span.from : all.from,
      to: span.to > all.to ? span.to : all.to,
    }),
    added,
  );
  return [...before, joined, ...after];
}
