import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '@respite/core/catalog/entities';
import type { NewCompletion, Playthrough } from '@respite/core/practice/api';

/** Carries its date and title, so that it can be shown before the server has it. */
export interface QueuedCompletion extends NewCompletion {
  localDate: string;
  title: string;
  /** Why the server will not take it. It stays, and counts here, until the member removes it. */
  refusal?: string;
}

export interface Download {
  sessionId: string;
  /** A name inside the downloads folder, which itself moves at each iOS update. */
  localPath: string;
  sizeBytes: number;
  downloadedAt: string;
  /** As it was when downloaded, so that it plays without a catalog. */
  session: Session;
}

interface PlayerState {
  queue: QueuedCompletion[];
  /** The last few that were sent. The saved progress is written later, and may still lack them. */
  sent: QueuedCompletion[];
  playthroughs: Record<string, Playthrough & { sent: boolean }>;
  downloads: Record<string, Download>;
  captionsOn: boolean;
}

const initialState: PlayerState = {
  queue: [],
  sent: [],
  playthroughs: {},
  downloads: {},
  captionsOn: true,
};

const SENT_KEPT = 20;

const isSame = (one: NewCompletion, other: NewCompletion): boolean =>
  one.sessionId === other.sessionId && one.completedAt === other.completedAt;

type OfSession<Value> = PayloadAction<Value & { sessionId: string }>;

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    /** One step with emptying its playthrough, so that no kill can earn it a second time. */
    completionQueued(state, { payload }: PayloadAction<QueuedCompletion>) {
      state.queue = [...state.queue.filter((item) => !isSame(item, payload)), payload];
      const updatedAt = payload.completedAt;
      state.playthroughs[payload.sessionId] = {
        positionSec: 0,
        played: [],
        updatedAt,
        sent: false,
      };
    },
    /** One whose minutes rose while it travelled stays. */
    completionsSent(state, { payload }: PayloadAction<QueuedCompletion[]>) {
      state.queue = state.queue.filter(
        (item) => !payload.some((sent) => isSame(sent, item) && sent.minutes === item.minutes),
      );
      const earlier = state.sent.filter((item) => !payload.some((sent) => isSame(sent, item)));
      state.sent = [...earlier, ...payload].slice(-SENT_KEPT);
    },
    completionRemoved(state, { payload }: PayloadAction<QueuedCompletion>) {
      state.queue = state.queue.filter((item) => !isSame(item, payload));
    },
    completionRefused(state, { payload }: PayloadAction<QueuedCompletion>) {
      const queued = state.queue.find((item) => isSame(item, payload));
      if (queued) queued.refusal = payload.refusal;
    },
    playthroughSaved(state, { payload: { sessionId, ...playthrough } }: OfSession<Playthrough>) {
      state.playthroughs[sessionId] = { ...playthrough, sent: false };
    },
    playthroughSent(state, { payload }: OfSession<{ updatedAt: string }>) {
      const playthrough = state.playthroughs[payload.sessionId];
      if (playthrough?.updatedAt === payload.updatedAt) playthrough.sent = true;
    },
    downloadAdded(state, { payload }: PayloadAction<Download>) {
      state.downloads[payload.sessionId] = payload;
    },
    downloadsRemoved(state, { payload }: PayloadAction<string[]>) {
      const kept = Object.entries(state.downloads).filter(([id]) => !payload.includes(id));
      state.downloads = Object.fromEntries(kept);
    },
    captionsToggled(state) {
      state.captionsOn = !state.captionsOn;
    },
  },
});

/** All that this device knows of, sent or not, oldest first. */
export const selectOwnCompletions = createSelector(
  [
    ({ player }: { player: PlayerState }) => player.sent,
    ({ player }: { player: PlayerState }) => player.queue,
  ],
  (sent, queue) => [...sent.filter((item) => !queue.some((next) => isSame(next, item))), ...queue],
);

export const {
  completionQueued,
  completionsSent,
  completionRemoved,
  completionRefused,
  playthroughSaved,
  playthroughSent,
  downloadAdded,
  downloadsRemoved,
  captionsToggled,
} = playerSlice.actions;
