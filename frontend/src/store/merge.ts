import { replaceEqualDeep } from '@tanstack/react-query';

/** Slices, their fields, and those fields' entries. An entry, such as a playthrough, stays whole. */
const DEPTH = 3;

export const isSame = (one: unknown, other: unknown): boolean =>
  replaceEqualDeep(one, other) === one;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Takes out one item for each of `taken`, since a queue may hold the same thing twice. */
function without(items: unknown[], taken: unknown[]): unknown[] {
  const left = [...taken];
  return items.filter((item) => {
    const at = left.findIndex((other) => isSame(item, other));
    return at < 0 || left.splice(at, 1).length === 0;
  });
}

function mergeAt(depth: number, base: unknown, ours: unknown, theirs: unknown): unknown {
  if (isSame(ours, base) || isSame(ours, theirs)) return theirs;
  if (isSame(theirs, base) || depth === DEPTH) return ours;
  if (Array.isArray(base) && Array.isArray(ours) && Array.isArray(theirs)) {
    const added = without(without(ours, base), without(theirs, base));
    return [...without(theirs, without(base, ours)), ...added];
  }
  if (!isRecord(base) || !isRecord(ours) || !isRecord(theirs)) return ours;
  return Object.fromEntries(
    Object.keys({ ...theirs, ...ours })
      .map((key) => [key, mergeAt(depth + 1, base[key], ours[key], theirs[key])])
      .filter(([, value]) => value !== undefined),
  );
}

/**
 * Makes in `theirs` the changes that led from `base` to `ours`. Lists and records keep what either
 * side added, and lose what either removed. Where both changed one value, ours wins.
 */
export function merge<State>(base: State, ours: State, theirs: State): State {
  return mergeAt(0, base, ours, theirs) as State;
}
