/** One page of a list, from rows that were read with a limit above `size`. */
export function pageOf<Row>(
  rows: Row[],
  size: number,
  cursorOf: (last: Row) => string,
): { items: Row[]; nextCursor?: string } {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last && cursorOf(last) };
}
