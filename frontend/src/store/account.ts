import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@respite/core/accounts/user';

export type Standing = 'signedOut' | 'signedIn' | 'expired' | 'suspended' | 'removed';

interface Account {
  standing: Standing;
  /** Whose data this device holds. Kept when a sign-in expires, so that their queues wait. */
  user: User | null;
}

const initialState: Account = { standing: 'signedOut', user: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<User>): Account => ({
      standing: 'signedIn',
      user: payload,
    }),
    userChanged(state, { payload }: PayloadAction<User>) {
      // A late answer must not bring back someone who has signed out.
      if (state.user?.id === payload.id) state.user = payload;
    },
    accessLost(state, { payload }: PayloadAction<'expired' | 'suspended' | 'removed'>) {
      if (state.standing === 'signedIn' || state.standing === 'suspended') state.standing = payload;
    },
  },
});

export const { signedIn, userChanged, accessLost } = accountSlice.actions;

/** Returns every slice but the device's preferences to its initial state. */
export const userDataWiped = createAction('userDataWiped');
