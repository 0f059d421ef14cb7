import { email } from '@respite/core/api/fields';

const LONGEST_CELL = 400;

/** The address in a cell, which may also be written "Ana <ana@…>" or as a mailto link. */
export function addressIn(cell = ''): string | undefined {
  if (cell.length > LONGEST_CELL || cell.indexOf('@') !== cell.lastIndexOf('@')) return undefined;
  if (!cell.includes('@')) return undefined;
  const bare = /<([^<>]+)>$/.exec(cell)?.[1] ?? cell;
  // Exports wrap a cell in '… or ="…" to keep spreadsheets from changing it, and Word curls apostrophes.
  const unwrapped = bare.replace(/^(mailto:|smtp:|'|=")|[",;]$/gi, '').replaceAll('’', "'");
  return email.safeParse(unwrapped).data;
}

export function countAddresses(rows: string[][]): number {
  return rows.filter((cells) => cells.some(addressIn)).length;
}
