import type { Program, Session } from './entities';
import { minutesOf } from './library';
import type { Category, Level } from './vocabulary';

/** In whole minutes as shown, both ends included. */
export const LENGTHS = {
  short: { from: 0, to: 5 },
  medium: { from: 6, to: 10 },
  long: { from: 11, to: 20 },
  longest: { from: 21, to: Infinity },
};
export type Length = keyof typeof LENGTHS;

export interface Filters {
  category?: Category;
  topic?: string;
  level?: Level;
  objective?: string;
  length?: Length;
}

const plain = (label: string): string => label.toLowerCase().replace(/[-_]/g, ' ');

/** "back-tension" finds "Back tension". */
export const sameLabel = (a: string, b: string): boolean => a === b || plain(a) === plain(b);

function lasts(item: Session | Program, length: Length): boolean {
  if (!('durationSec' in item)) return false;
  const minutes = minutesOf(item.durationSec);
  return minutes >= LENGTHS[length].from && minutes <= LENGTHS[length].to;
}

export function passes(item: Session | Program, filters: Filters): boolean {
  return (
    (!filters.category || item.category === filters.category) &&
    (!filters.level || item.level === filters.level) &&
    (!filters.topic || sameLabel(item.topic, filters.topic)) &&
    (!filters.objective || sameLabel(item.objective ?? '', filters.objective)) &&
    (!filters.length || lasts(item, filters.length))
  );
}
