import { catalogApi } from '@respite/core/catalog/catalog-api';
import { type Library, libraryOf } from '@respite/core/catalog/library';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reportCrash } from '../device/crashReports';
import { api } from './api';
import { queryClient } from './queryClient';
import { readSavedCatalog, saveCatalog, type VersionedCatalog } from './savedCatalog';

type HeldLibrary = Library & { version: string };

const queryKey = ['catalog'];

const hold = ({ version, catalog }: VersionedCatalog): HeldLibrary => ({
  ...libraryOf(catalog),
  version,
});

/** Shows the saved catalog at once, then downloads another only if the server's differs. */
async function loadCatalog(): Promise<HeldLibrary> {
  let held = queryClient.getQueryData<HeldLibrary>(queryKey);
  if (!held) {
    const saved = await readSavedCatalog().catch(reportCrash);
    if (saved) queryClient.setQueryData(queryKey, (held = hold(saved)), { updatedAt: 0 });
  }
  const { version, catalog } = await api.call(catalogApi.whole, {
    query: { known: held?.version },
  });
  if (!catalog) return held as HeldLibrary;
  saveCatalog({ version, catalog }).catch(reportCrash);
  return hold({ version, catalog });
}

export function useCatalog(): UseQueryResult<Library> {
  return useQuery({
    queryKey,
    queryFn: loadCatalog,
    // The first attempt must run offline too, since it is what reads the saved copy.
    networkMode: 'offlineFirst',
    structuralSharing: false,
    gcTime: Infinity,
  });
}
