import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Feedback } from '@respite/core/catalog/entities';
import type { Recommendation } from '@respite/core/catalog/recommendation';
import type { Trait } from '@respite/core/catalog/vocabulary';

/** A favourite or a feedback that the server has not confirmed yet. */
export type Mark = { sessionId: string; favourite: boolean } | Feedback;

interface CatalogState {
  unsent: Mark[];
  /** Kept so that the recommendation holds for the day, whatever is practised meanwhile. */
  today: (Recommendation & { day: string }) | null;
  /** What the member works around, remembered because a sore wrist is still sore tomorrow. */
  traits: Trait[];
}

const initialState: CatalogState = { unsent: [], today: null, traits: [] };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    marked(state, { payload }: PayloadAction<Mark>) {
      state.unsent.push(payload);
    },
    oldestMarkSettled(state) {
      state.unsent.shift();
    },
    recommended(state, { payload }: PayloadAction<CatalogState['today']>) {
      state.today = payload;
    },
    traitsChosen(state, { payload }: PayloadAction<Trait[]>) {
      state.traits = payload;
    },
  },
});

export const { marked, oldestMarkSettled, recommended, traitsChosen } = catalogSlice.actions;
