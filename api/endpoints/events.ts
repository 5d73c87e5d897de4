import { api } from '../client';

const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The server drops repeats and the seller's own views, so a screen sends it at every opening. */
    recordView: build.mutation<null, string>({
      query: (listingId) => ({
        method: 'POST',
        path: '/events',
        body: { type: 'view', listingId },
      }),
    }),
  }),
});

export const { useRecordViewMutation } = eventsApi;
