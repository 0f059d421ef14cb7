import { removeSavedCatalog } from '../savedCatalog';
import type { UserData } from './types';

export const catalogData: UserData = {
  countUnsent: (state) => state.catalog.unsent.length,
  wipe: removeSavedCatalog,
};
