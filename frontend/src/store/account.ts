import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@respite/core/accounts/user';

type Loss = 'expired' | 'suspended' | 'removed';

interface Account {
  standing: 'signedOut' | 'signedIn' | Loss;
  /** Whose data this device holds. Kept when a sign-in expires, so that their queues wait. */
  user: User | null;
  onboardingStep: number;
  unsavedRecoveryCode: string | null;
  unsavedCodeNumber: number;
  /** The system's permission is not enough: it outlasts a sign-out, and may be somebody else's. */
  readsHealthHere: boolean;
}

const initialState: Account = {
  standing: 'signedOut',
  user: null,
  onboardingStep: 0,
  unsavedRecoveryCode: null,
  unsavedCodeNumber: 0,
  readsHealthHere: false,
};

/** Whoever reset the password may not be the person whose care is still on this device. */
export const forfeitsCare = (arriving: User, known?: User | null): boolean =>
  arriving.careSealed || arriving.freshStarts > (known?.freshStarts ?? 0);

function learn(state: Account, user: User): void {
  const isVoid = user.privateEmail || user.recoveryCodeNumber > state.unsavedCodeNumber;
  if (isVoid || forfeitsCare(user, state.user)) state.unsavedRecoveryCode = null;
  state.user = user;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.standing = 'signedIn';
      learn(state, payload);
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      // A late answer must not bring back someone who has signed out.
      if (state.user?.id === payload.id) learn(state, payload);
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
    recoveryCodeIssued(state, { payload }: PayloadAction<{ code: string; number: number }>) {
      if (!state.user) return;
      state.user.hasRecoveryCode = true;
      state.unsavedRecoveryCode = payload.code;
      state.unsavedCodeNumber = payload.number;
    },
    recoveryCodeSaved(state) {
      state.unsavedRecoveryCode = null;
    },
    healthChosenHere(state, { payload }: PayloadAction<boolean>) {
      state.readsHealthHere = payload;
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
  healthChosenHere,
} = accountSlice.actions;

/** Returns every slice but the device's preferences to its initial state. */
export const userDataWiped = createAction('userDataWiped');
