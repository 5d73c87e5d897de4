import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { LIMITS } from '@/domain/limits';
import type { Listing } from '@/domain/listing';

import { sessionEnded } from './session';
import { kept } from './storage';

/** Enough to say which stone it was, once the server no longer shows it. */
export interface ComparedStone extends Pick<Listing, 'id' | 'species' | 'carat'> {
  cover?: string;
}

const initialState = { stones: [] as ComparedStone[] };

const slice = createSlice({
  name: 'compare',
  initialState,
  reducers: {
    addedToCompare({ stones }, { payload }: PayloadAction<Listing>) {
      const { id, species, carat, photos } = payload;
      if (stones.length < LIMITS.comparedStones && !stones.some((stone) => stone.id === id))
        stones.push({ id, species, carat, cover: photos[0] });
    },
    removedFromCompare(state, { payload }: PayloadAction<string>) {
      state.stones = state.stones.filter(({ id }) => id !== payload);
    },
    compareCleared(state) {
      state.stones = [];
    },
  },
  extraReducers: (builder) => builder.addMatcher(sessionEnded, () => initialState),
});

export const { addedToCompare, removedFromCompare, compareCleared } = slice.actions;
export const compare = kept('compare', slice.reducer);
