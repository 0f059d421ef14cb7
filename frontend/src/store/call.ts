import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface OngoingCall {
  appointmentId: string;
  /** When it can no longer be joined, in milliseconds. */
  closesAt: number;
}

/** Still set at launch only if the app was killed during a call. */
export const callSlice = createSlice({
  name: 'call',
  initialState: { ongoing: null as OngoingCall | null },
  reducers: {
    callEntered: (_, { payload }: PayloadAction<OngoingCall>) => ({ ongoing: payload }),
    callLeft: () => ({ ongoing: null }),
  },
});

export const { callEntered, callLeft } = callSlice.actions;
