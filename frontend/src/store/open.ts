import { configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import { reportCrash } from '../device/crashReports';
import { tabs } from '../device/tabs';
import { takingTurns } from '../device/turns';
import { isSame, merge } from './merge';
import { reducer, type RootState, stateAdopted } from './reducer';
import { storage } from './storage';

type Saved = RootState & PersistedState;

export const STATE_KEY = 'state';
const inTurn = takingTurns(STATE_KEY);

const read = async (): Promise<Saved | null> =>
  JSON.parse((await storage.getItem(STATE_KEY)) ?? 'null');
const ownerOf = (state: RootState): string | undefined => state.account.user?.id;

interface OpenStore {
  store: Store<RootState>;
  persistor: Persistor;
  /**
   * Brings the store and the disk into step. With `action`, its effect reaches the disk before it
   * reaches the screen.
   */
  syncState: (action?: UnknownAction) => Promise<void>;
}

/** Browser tabs share the disk, so a write holds only this store's changes, laid over the others'. */
export function openStore(migrations: MigrationManifest): OpenStore {
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: STATE_KEY,
        version: Math.max(0, ...Object.keys(migrations).map(Number)),
        migrate: createMigrate(migrations),
        stateReconciler: autoMergeLevel2,
        // With a timeout, a slow start would go on without the saved queues.
        timeout: 0,
        serialize: false,
        getStoredState: async () => {
          const saved = await read();
          return saved ? asSaved((base = saved)) : undefined;
        },
        storage: { ...storage, setItem: () => syncState() },
      },
      reducer,
    ),
    // redux-persist's own actions carry functions.
    middleware: (defaults) => defaults({ serializableCheck: false }),
    devTools: false,
  });
  const present = (): Saved => asSaved(store.getState());

  /** The disk as this store last knew it. After a failed read, what differs is still taken as theirs. */
  let base = present();
  let persistor!: Persistor;
  const restored = new Promise<void>((done) => (persistor = persistStore(store, null, done)));

  async function exchange(action?: UnknownAction): Promise<void> {
    const saved = await read();
    const [ours, theirs] = [present(), saved ?? base];
    // Once another tab has signed out, what this one did belongs to nobody who is here.
    const merged = ownerOf(theirs) === ownerOf(base) ? merge(base, ours, theirs) : theirs;
    const { _persist, ...state } = merged;
    const next = action ? asSaved({ ...reducer(state, action), _persist }) : merged;
    if (!isSame(next, saved)) {
      await storage.setItem(STATE_KEY, JSON.stringify(next));
      tabs.tellOthers();
    }
    base = next;
    if (!isSame(next, ours)) store.dispatch(stateAdopted(merge(ours, present(), next)));
  }

  async function syncState(action?: UnknownAction): Promise<void> {
    await restored;
    await inTurn(() => exchange(action)).catch((error: unknown) => {
      // A full disk must not stop the app. The next write that works makes up for this one.
      reportCrash(error);
      if (action) store.dispatch(action);
    });
  }

  tabs.onTold(() => void syncState());
  return { store, persistor, syncState };
}

/** As the disk would give it back, with no `undefined` in it. */
function asSaved<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
