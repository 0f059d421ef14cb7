import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Content = { kind: 'text'; body: string } | { kind: 'voice'; durationSec: number };

/** A voice message's clip is kept on the device under its `clientId`. */
export type Unsent = Content & {
  conversationId: string;
  clientId: string;
  /** Why it is held back. It then waits for its author to resend or delete it. */
  refusal?: string;
};

export const chatSlice = createSlice({
  name: 'chat',
  initialState: { outbox: [] as Unsent[], drafts: {} as Partial<Record<string, string>> },
  reducers: {
    /** Goes to the end of the queue, also when it was there already. */
    queued(state, { payload }: PayloadAction<Unsent>) {
      state.outbox = [
        ...state.outbox.filter(({ clientId }) => clientId !== payload.clientId),
        payload,
      ];
    },
    refused(state, { payload }: PayloadAction<{ clientId: string; refusal: string }>) {
      const unsent = state.outbox.find(({ clientId }) => clientId === payload.clientId);
      if (unsent) unsent.refusal = payload.refusal;
    },
    dequeued(state, { payload }: PayloadAction<string>) {
      state.outbox = state.outbox.filter(({ clientId }) => clientId !== payload);
    },
    drafted(state, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      state.drafts[payload.conversationId] = payload.text || undefined;
    },
    /** A member has one draft, which follows them to a new therapist's thread. */
    draftMovedTo(state, { payload }: PayloadAction<string>) {
      state.drafts = { [payload]: Object.values(state.drafts).find(Boolean) };
    },
  },
});

export const { queued, refused, dequeued, drafted, draftMovedTo } = chatSlice.actions;
