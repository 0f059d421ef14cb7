import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@respite/core/accounts/user';

type Loss = 'expired' | 'suspended' | 'removed';

interface Account {
  standing: 'signedOut' | 'signedIn' | Loss;
  /** Whose data this device holds. Kept when a sign-in expires, so that their queues wait. */
  user: User | null;
  onboardingStep: number;
  unsavedRecoveryCode: string | null;
}

const initialState: Account = {
  standing: 'signedOut',
  user: null,
  onboardingStep: 0,
  unsavedRecoveryCode: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.standing = 'signedIn';
      state.user = payload;
      if (payload.careSealed) state.unsavedRecoveryCode = null;
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      // A late answer must not bring back someone who has signed out.
      if (state.user?.id !== payload.id) return;
      state.user = payload;
      if (payload.privateEmail) state.unsavedRecoveryCode = null;
    },
    accessLost(state, { payload }: PayloadAction<Loss>) {
      if (state.standing === 'signedIn' || state.standing === 'suspended') state.standing = payload;
    },
    signInOffered(state) {
      state.standing = 'expired';
    },
    onboardingMoved(state, { payload }: PayloadAction<number>) {
      state.onboardingStep = payload;
    },
    recoveryCodeIssued(state, { payload }: PayloadAction<string>) {
      if (!state.user) return;
      state.user.hasRecoveryCode = true;
      state.unsavedRecoveryCode = payload;
    },
    recoveryCodeSaved(state) {
      state.unsavedRecoveryCode = null;
    },
  },
});

export const {
  signedIn,
  userChanged,
  accessLost,
  signInOffered,
  onboardingMoved,
  recoveryCodeIssued,
  recoveryCodeSaved,
} = accountSlice.actions;

/** Returns every slice but the device's preferences to its initial state. */
export const userDataWiped = createAction('userDataWiped');
