import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../session';
import { kept } from '../storage';

const initialState = { byThread: {} as Record<string, string> };

const slice = createSlice({
  name: 'messageDrafts',
  initialState,
  reducers: {
    draftChanged({ byThread }, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text) byThread[payload.threadId] = payload.text;
      else delete byThread[payload.threadId];
    },
  },
  extraReducers: (builder) => builder.addMatcher(sessionEnded, () => initialState),
});

export const { draftChanged } = slice.actions;
export const messageDrafts = kept('messageDrafts', slice.reducer);
