import { type Filters, passes } from '@respite/core/catalog/filters';
import { type Library, sessionsOf, themeOf } from '@respite/core/catalog/library';
import type { Listing } from '@respite/core/catalog/search';
import type { TFunction } from 'i18next';

export interface Selection extends Filters {
  favourites?: boolean;
}

export type Row = { id: string; heading: string } | Listing;

export const isNarrowed = (selection: Selection): boolean => Object.values(selection).some(Boolean);

/** What is on offer before any filter: the search's results, the favourites, or everything. */
export function poolOf(
  library: Library,
  found: Listing[] | null,
  favouriteIds: string[] | undefined,
): Listing[] {
  if (favouriteIds) {
    const wanted = new Set(favouriteIds);
    return found?.filter(({ id }) => wanted.has(id)) ?? sessionsOf(library, favouriteIds);
  }
  // The program of a whole theme or objective would only repeat the heading over its sessions.
  const programs = library.programs.filter(
    (program) => !themeOf(library, program) && program.title !== program.objective,
  );
  return found ?? [...programs, ...library.sessions];
}

/** Workouts go under their objective, and yoga classes under their theme. */
export function withHeadings(
  t: TFunction<'catalog'>,
  listings: Listing[],
  { category }: Filters,
): Row[] {
  function headingOf(listing: Listing): string {
    if (category === 'fitness') return listing.objective ?? t('explore.otherObjective');
    if ('sessionIds' in listing) return t('explore.programs');
    return category === 'yoga' ? listing.topic : t('explore.allSessions');
  }
  const groups = new Map<string, Row[]>();
  for (const listing of listings) {
    const heading = headingOf(listing);
    const id = heading.toLowerCase();
    if (!groups.has(id)) groups.set(id, [{ id, heading }]);
    groups.get(id)?.push(listing);
  }
  return [...groups.values()].flat();
}

/** The topics or objectives worth offering, the most used first. */
export function labelsIn(
  pool: Listing[],
  field: 'topic' | 'objective',
  { category }: Filters,
): string[] {
  const counts = new Map<string, { label: string; count: number }>();
  for (const listing of pool) {
    const label = listing[field];
    if (!label || !passes(listing, { category })) continue;
    const seen = counts.get(label.toLowerCase()) ?? { label, count: 0 };
    counts.set(label.toLowerCase(), { ...seen, count: seen.count + 1 });
  }
  return [...counts.values()].sort((a, b) => b.count - a.count).map(({ label }) => label);
}
