import { email } from '@respite/core/api/fields';

const LONGEST_CELL = 400;

/** The address in a cell, which may also be written "Ana <ana@…>" or as a mailto link. */
export function addressIn(cell = ''): string | undefined {
  if (cell.length > LONGEST_CELL || cell.indexOf('@') !== cell.lastIndexOf('@')) return undefined;
  if (!cell.includes('@')) return undefined;
  const bare = /<([^<>]+)>$/.exec(cell)?.[1] ?? cell;
  // Exports put a quote before a cell to keep spreadsheets from running it.
  return email.safeParse(bare.replace(/^(mailto:|')/i, '')).data;
}

export function countAddresses(rows: string[][]): number {
  return rows.filter((cells) => cells.some(addressIn)).length;
}
