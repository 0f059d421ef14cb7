import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { createMigrate, persistReducer, persistStore, type MigrationManifest } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import { accountSlice, userDataWiped } from './account';
import { callSlice } from './call';
import { catalogSlice } from './catalog';
import { chatSlice } from './chat';
import { playerSlice } from './player';
import { preferencesSlice } from './preferences';
import { storage } from './storage';

const slices = combineSlices(
  accountSlice,
  preferencesSlice,
  callSlice,
  catalogSlice,
  chatSlice,
  playerSlice,
);

export type RootState = ReturnType<typeof slices>;

function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  return slices(userDataWiped.match(action) ? { preferences: state?.preferences } : state, action);
}

/** A new field needs no entry. A changed one needs the next version number and its conversion. */
const migrations: MigrationManifest = {};

export const store = configureStore({
  reducer: persistReducer<RootState>(
    {
      key: 'state',
      storage,
      version: Math.max(0, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      stateReconciler: autoMergeLevel2,
      // With a timeout, a slow start would overwrite the saved queues with empty ones.
      timeout: 0,
    },
    reducer,
  ),
  // redux-persist's own actions carry functions.
  middleware: (defaults) => defaults({ serializableCheck: false }),
  devTools: false,
});

export const persistor = persistStore(store);

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
