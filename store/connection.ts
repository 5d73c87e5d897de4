import { createReducer } from '@reduxjs/toolkit';

import { reachabilityChanged } from '@/api/client';

export const connection = createReducer({ online: true }, (builder) =>
  builder.addCase(reachabilityChanged, (state, { payload }) => {
    state.online = payload;
  }),
);
