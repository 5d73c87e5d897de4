import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { LIMITS } from '@/domain/limits';

import { sessionEnded } from './session';
import { kept } from './storage';

const initialState = { listingIds: [] as string[] };

const slice = createSlice({
  name: 'compare',
  initialState,
  reducers: {
    addedToCompare({ listingIds }, { payload }: PayloadAction<string>) {
      if (listingIds.length < LIMITS.comparedStones && !listingIds.includes(payload))
        listingIds.push(payload);
    },
    removedFromCompare(state, { payload }: PayloadAction<string>) {
      state.listingIds = state.listingIds.filter((id) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addMatcher(sessionEnded, () => initialState),
});

export const { addedToCompare, removedFromCompare } = slice.actions;
export const compare = kept('compare', slice.reducer);
