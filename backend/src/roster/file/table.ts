import { ApiError } from '@respite/core/api/error';
import { MAX_ROSTER_ROWS } from '@respite/core/roster/limits';

/** A row that holds something, numbered as a spreadsheet shows it. */
export interface Row {
  number: number;
  cells: string[];
}

/** How far down a header is looked for, and so how many rows a file may have besides people. */
export const TOP_ROWS = 100;
export const MAX_COLUMNS = 500;
const MAX_ROW_NUMBER = 4 * MAX_ROSTER_ROWS;

export const unreadable = (message: string, field?: string): ApiError =>
  new ApiError(400, 'roster_unreadable', message, field);

export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message);

export const tooManyRows = (): ApiError =>
  tooLarge('This file has more than 50,000 rows. Split it, and import each part.');

/** Zero-width and direction marks come along when addresses are copied from mail or web pages. */
const tidy = (cell: string): string => cell.replace(/[\u200b\u200e\u200f\ufeff]/g, '').trim();

export function addRow(rows: Row[], number: number, raw: string[]): void {
  if (number > MAX_ROW_NUMBER || rows.length > MAX_ROSTER_ROWS + TOP_ROWS) throw tooManyRows();
  const cells = raw.slice(0, MAX_COLUMNS).map(tidy);
  if (cells.some(Boolean)) rows.push({ number, cells });
}
