import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Filters } from '@/domain/search/filters';
import { filtersKey } from '@/domain/search/params';

import { sessionEnded } from './session';
import { kept } from './storage';

const MOST_KEPT = 5;
const initialState = { searches: [] as Filters[] };

const slice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searched(state, { payload }: PayloadAction<Filters>) {
      const key = filtersKey(payload);
      const others = state.searches.filter((filters) => filtersKey(filters) !== key);
      if (key) state.searches = [payload, ...others].slice(0, MOST_KEPT);
    },
    recentSearchesCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addMatcher(sessionEnded, () => initialState),
});

export const { searched, recentSearchesCleared } = slice.actions;
export const recentSearches = kept('recentSearches', slice.reducer);
