import type { Profile, Role } from '@/domain/member';
import type { ProfileInput } from '@/domain/profile';

import { api, callServer } from '../client';
import { authApi } from './auth';

// These two end the session, which empties the cache and aborts its calls, so they stay outside it.
export const revokeToken = () => callServer({ method: 'POST', path: '/auth/logout' });
export const deleteAccount = () =>
  callServer({ method: 'DELETE', path: '/account', timeoutMs: 120_000 });

const accountApi = api.injectEndpoints({
  endpoints(build) {
    const profileWrite = <Body extends object>(method: 'PUT' | 'PATCH', path: string) =>
      build.mutation<Profile, Body>({
        query: (body) => ({ method, path, body }),
        // Gates read `me`, so it must hold the new profile before the next screen opens.
        async onQueryStarted(_body, { dispatch, queryFulfilled }) {
          const saved = await queryFulfilled.catch(() => null);
          if (!saved) return;
          dispatch(
            authApi.util.updateQueryData('me', undefined, (me) => ({ ...me, profile: saved.data })),
          );
        },
        invalidatesTags: ['Me', 'Verifications', 'Incoming', 'Analytics'],
      });
    return {
      saveProfile: profileWrite<ProfileInput>('PUT', '/profile'),
      editProfile: profileWrite<Partial<ProfileInput>>('PATCH', '/profile'),
      switchRole: profileWrite<{ activeRole: Role }>('PUT', '/profile/role'),
    };
  },
});

export const { useSaveProfileMutation, useEditProfileMutation, useSwitchRoleMutation } = accountApi;
