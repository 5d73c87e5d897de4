import {
  addressSchema,
  codeRequestSchema,
  codeSchema,
  codeSignInSchema,
  passwordChangeSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@/domain/credentials';
import { endSession } from '@/server/features/members/sessions';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { parse } from '@/server/platform/refusal';
import { route } from '@/server/platform/route';

import { codeSender, forgetExpiredCodes } from './codes';
import { changePassword, passwordMailer, requestReset, resetPassword } from './newPassword';
import { confirmPhone, requestPhoneCode } from './phone';
import { requestSignInCode, signInByCode, signInByPassword } from './signIn';
import { confirmAddress, resendConfirmation, signUp } from './signUp';

export const auth: Feature = {
  routes: [
    route('GET', '/auth/options', 'public', async ({ ctx }) => ({ sms: !!ctx.sms })),
    route('POST', '/auth/signup', 'public', async (call) => ({
      token: await signUp(call, parse(signUpSchema, call.body)),
    })),
    route('POST', '/auth/login', 'public', async (call) => ({
      token: await signInByPassword(call, parse(signInSchema, call.body)),
    })),
    route('POST', '/auth/logout', 'account', ({ ctx, caller }) => endSession(ctx, caller)),

    route('POST', '/auth/otp/request', 'public', (call) =>
      requestSignInCode(call, parse(codeRequestSchema, call.body)),
    ),
    route('POST', '/auth/otp/verify', 'public', async (call) => ({
      token: await signInByCode(call, parse(codeSignInSchema, call.body)),
    })),

    route('POST', '/auth/confirm/request', 'account', (call) => {
      const { email } = parse(addressSchema, { email: call.caller.email, ...call.body });
      return resendConfirmation(call, call.caller, email);
    }),
    route('POST', '/auth/confirm', 'account', (call) =>
      confirmAddress(call, call.caller, parse(codeSchema, call.body).code),
    ),

    route('POST', '/auth/reset/request', 'public', (call) =>
      requestReset(call, parse(addressSchema, call.body).email),
    ),
    route('POST', '/auth/reset', 'public', async (call) => ({
      token: await resetPassword(call, parse(resetSchema, call.body)),
    })),
    route('PUT', '/auth/password', 'account', (call) => {
      const change = parse(passwordChangeSchema(call.caller.hasPassword), call.body);
      return changePassword(call, call.caller, change);
    }),

    route('POST', '/auth/phone/request', 'profile', (call) => requestPhoneCode(call, call.caller)),
    route('POST', '/auth/phone/confirm', 'profile', (call) =>
      confirmPhone(call, call.caller, parse(codeSchema, call.body).code),
    ),
  ],
  workers: [
    codeSender,
    passwordMailer,
    recurring('forget-codes', '10 * * * *', forgetExpiredCodes),
  ],
};
