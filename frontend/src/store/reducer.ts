import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { accountSlice, forfeitsCare, signedIn, userDataWiped } from './account';
import { callSlice } from './call';
import { catalogSlice } from './catalog';
import { chatSlice } from './chat';
import { playerSlice } from './player';
import { preferencesSlice } from './preferences';

const slices = combineSlices(
  accountSlice,
  preferencesSlice,
  callSlice,
  catalogSlice,
  chatSlice,
  playerSlice,
);

export type RootState = ReturnType<typeof slices>;

/** Takes over what is on disk. Whatever is unchanged keeps its identity. */
export const stateAdopted = createAction<RootState>('stateAdopted');

export function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (stateAdopted.match(action)) return replaceEqualDeep(state, action.payload);
  if (signedIn.match(action) && forfeitsCare(action.payload, state?.account.user))
    return slices({ ...state, chat: undefined, call: undefined }, action);
  return slices(userDataWiped.match(action) ? { preferences: state?.preferences } : state, action);
}
