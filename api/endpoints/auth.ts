import type { Credentials } from '@/domain/credentials';
import type { Me } from '@/domain/member';

import { api } from '../client';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Me, void>({ query: () => ({ path: '/me' }), providesTags: ['Me'] }),
    signIn: build.mutation<{ token: string }, Credentials>({
      query: (body) => ({ method: 'POST', path: '/auth/login', body }),
    }),
  }),
});

export const { useMeQuery, useSignInMutation } = authApi;
