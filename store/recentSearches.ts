import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './session';
import { kept } from './storage';

const MOST_KEPT = 8;
const initialState = { texts: [] as string[] };

const slice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searched(state, { payload }: PayloadAction<string>) {
      state.texts = [...new Set([payload, ...state.texts])].slice(0, MOST_KEPT);
    },
  },
  extraReducers: (builder) => builder.addMatcher(sessionEnded, () => initialState),
});

export const { searched } = slice.actions;
export const recentSearches = kept('recentSearches', slice.reducer);
