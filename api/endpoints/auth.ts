import type {
  CodeRequest,
  CodeSignIn,
  Credentials,
  PasswordChange,
  PasswordReset,
} from '@/domain/credentials';
import type { Me } from '@/domain/member';

import { api } from '../client';

type Token = { token: string };
type Address = { email: string };
type Code = { code: string };

const post = (path: string) => (body: object) => ({ method: 'POST' as const, path, body });

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Me, void>({ query: () => ({ path: '/me' }), providesTags: ['Me'] }),
    signInOptions: build.query<{ sms: boolean }, void>({
      query: () => ({ path: '/auth/options' }),
    }),
    signUp: build.mutation<Token, Credentials>({ query: post('/auth/signup') }),
    signIn: build.mutation<Token, Credentials>({ query: post('/auth/login') }),
    requestCode: build.mutation<null, CodeRequest>({ query: post('/auth/otp/request') }),
    signInByCode: build.mutation<Token, CodeSignIn>({ query: post('/auth/otp/verify') }),
    requestReset: build.mutation<null, Address>({ query: post('/auth/reset/request') }),
    resetPassword: build.mutation<Token, PasswordReset>({ query: post('/auth/reset') }),
    changePassword: build.mutation<null, PasswordChange>({
      query: (body) => ({ method: 'PUT', path: '/auth/password', body }),
      invalidatesTags: ['Me'],
    }),
    requestConfirmation: build.mutation<null, Address>({
      query: post('/auth/confirm/request'),
      invalidatesTags: ['Me'],
    }),
    confirmEmail: build.mutation<null, Code>({
      query: post('/auth/confirm'),
      invalidatesTags: ['Me'],
    }),
    requestPhoneCode: build.mutation<null, object>({ query: post('/auth/phone/request') }),
    confirmPhone: build.mutation<null, Code>({
      query: post('/auth/phone/confirm'),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const {
  useMeQuery,
  useSignInOptionsQuery,
  useSignUpMutation,
  useSignInMutation,
  useRequestCodeMutation,
  useSignInByCodeMutation,
  useRequestResetMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useRequestConfirmationMutation,
  useConfirmEmailMutation,
  useRequestPhoneCodeMutation,
  useConfirmPhoneMutation,
} = authApi;
