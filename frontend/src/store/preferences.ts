import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** These belong to the device, and outlast a sign-out. */
interface Preferences {
  theme: 'system' | 'light' | 'dark';
  /** Null follows the device. */
  emergencyCountry: string | null;
  /** Android cannot tell a refusal from a question that was never asked. */
  askedToNotify: boolean;
}

const initialState: Preferences = { theme: 'system', emergencyCountry: null, askedToNotify: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
