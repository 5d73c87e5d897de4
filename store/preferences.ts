import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/domain/language';

import { kept } from './storage';

export interface Preferences {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
}

const initialState: Preferences = { language: 'system', appearance: 'system' };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = slice.actions;
export const preferences = kept('preferences', slice.reducer);
