import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

import type { Language } from '@/domain/language';
import type { Context } from '@/server/platform/context';
import { defineRateLimit } from '@/server/platform/rateLimit';

/** The parts of a call that say where it came from, and in which language to write. */
export interface Visit {
  ctx: Context;
  request: Request;
  language: Language;
}

// Those by caller leave room for an office of 30 behind one network address.
const signUpsByCaller = defineRateLimit('sign-ups', { tries: 300, minutes: 60 });
const codesByCaller = defineRateLimit('codes-by-caller', { tries: 150, minutes: 15 });
const failuresByCaller = defineRateLimit('failures-by-caller', { tries: 150, minutes: 15 });

const codesByRecipient = defineRateLimit('codes', { tries: 5, minutes: 15 });
// At five tries a code, this holds a guesser to 150 of the million codes a day.
const dailyCodesByRecipient = defineRateLimit('daily-codes', { tries: 30, minutes: 24 * 60 });
const wrongPasswords = defineRateLimit('wrong-passwords', { tries: 10, minutes: 15 });

/** An IPv6 caller has a whole /64 to choose addresses from, so that is what is counted. */
function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Each sign-up mails a code, and deleting the account frees its address for another. */
export async function limitSignUps({ ctx, request }: Visit, email: string): Promise<void> {
  await signUpsByCaller.spend(ctx, networkOf(request));
  await dailyCodesByRecipient.spend(ctx, email);
}

/** Counts one code against the caller, and against each account, address or number given. */
export async function limitCodes({ ctx, request }: Visit, ...recipients: string[]): Promise<void> {
  await codesByCaller.spend(ctx, networkOf(request));
  for (const recipient of recipients) {
    await codesByRecipient.spend(ctx, recipient);
    await dailyCodesByRecipient.spend(ctx, recipient);
  }
}

/** Spends first and refunds a success, so that guesses sent all at once are counted too. */
async function countingFailure<Result>(
  ctx: Context,
  limit: ReturnType<typeof defineRateLimit>,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await limit.spend(ctx, key);
  const result = await attempt();
  await limit.refund(ctx, key);
  return result;
}

export const limitGuesses = <Result>({ ctx, request }: Visit, attempt: () => Promise<Result>) =>
  countingFailure(ctx, failuresByCaller, networkOf(request), attempt);

/** Codes count their own tries, so someone whose password is being guessed can still use one. */
export const limitPasswordGuesses = <Result>(
  visit: Visit,
  email: string,
  attempt: () => Promise<Result>,
) => limitGuesses(visit, () => countingFailure(visit.ctx, wrongPasswords, email, attempt));
