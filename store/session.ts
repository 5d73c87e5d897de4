import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { tokenRefused } from '@/api/client';

import { kept, secretStorage } from './storage';

interface Session {
  token: string | null;
  /** The link that a signed-out visitor opened, to show once they are in. */
  returnTo: string | null;
  /** Carried from one sign-in screen to the next. */
  typedEmail: string;
}

const SIGNED_OUT: Session = { token: null, returnTo: null, typedEmail: '' };

const slice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    signedIn(state, { payload }: PayloadAction<{ token: string }>) {
      state.token = payload.token;
    },
    signedOut: () => SIGNED_OUT,
    returnToChanged(state, { payload }: PayloadAction<string | null>) {
      state.returnTo = payload;
    },
    emailTyped(state, { payload }: PayloadAction<string>) {
      state.typedEmail = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(tokenRefused, () => SIGNED_OUT),
});

export const { signedIn, signedOut, returnToChanged, emailTyped } = slice.actions;

/** By the member's choice, or because the server no longer takes the token. */
export const sessionEnded = isAnyOf(signedOut, tokenRefused);

export const session = kept('session', slice.reducer, {
  storage: secretStorage,
  whitelist: ['token'],
});
