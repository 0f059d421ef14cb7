import type { Library } from '@respite/core/catalog/library';
import { createSearch, type Listing, type Search } from '@respite/core/catalog/search';
import { useEffect, useState } from 'react';

const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume));
const searches = new WeakMap<Library, Promise<Search>>();

/** Null when nothing is typed. While a search runs, the last one's results stay. */
export function useCatalogSearch(library: Library, query: string): Listing[] | null {
  const [found, setFound] = useState<Listing[] | null>(null);
  const typed = query.trim();
  useEffect(() => {
    // Indexing starts with the screen, so that it is over by the first key.
    const ready = searches.get(library) ?? createSearch(library, pause);
    searches.set(library, ready);
    let current = true;
    void ready
      .then((search) => (current && typed ? search(typed) : null))
      .then((listings) => current && setFound(listings));
    return () => {
      current = false;
    };
  }, [library, typed]);
  return typed ? found : null;
}
