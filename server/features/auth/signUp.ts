import { and, eq, isNull } from 'drizzle-orm';

import type { Credentials } from '@/domain/credentials';
import type { Language } from '@/domain/language';
import { problem } from '@/domain/validation';
import { accessChanged, openSession } from '@/server/features/members/sessions';
import { users } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { brokenConstraint, transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';
import type { Caller } from '@/server/platform/route';

import { cancelCodes, orderCode, redeemCode, wrongCode } from './codes';
import { limitCodes, limitSignUps, type Visit } from './limits';
import { hashPassword } from './passwords';

function refuseTakenAddress(error: unknown): never {
  if (brokenConstraint(error) !== 'users_email') throw error;
  throw new Refusal(409, 'auth.refusals.email_taken', {
    fields: { email: problem('auth.refusals.email_taken') },
  });
}

const orderConfirmation = (tx: Context, email: string, language: Language) =>
  orderCode(tx, { email, purpose: 'confirm_email', channel: 'email', recipient: email }, language);

export async function signUp(visit: Visit, { email, password }: Credentials): Promise<string> {
  await limitSignUps(visit, email);
  const passwordHash = await hashPassword(password);
  return transaction(visit.ctx, async (tx) => {
    const { id } = found(
      await tx.db.insert(users).values({ email, passwordHash, createdAt: tx.now() }).returning(),
    );
    await orderConfirmation(tx, email, visit.language);
    return openSession(tx, id);
  }).catch(refuseTakenAddress);
}

/** Mails the code again, to the same address or a corrected one. */
export async function resendConfirmation(
  visit: Visit,
  caller: Caller,
  email: string,
): Promise<void> {
  await limitCodes(visit, caller.id, email);
  await transaction(visit.ctx, async (tx) => {
    await cancelCodes(tx, caller.email);
    const { rowCount } = await tx.db
      .update(users)
      .set({ email })
      .where(and(eq(users.id, caller.id), isNull(users.emailConfirmedAt)));
    if (!rowCount) throw new Refusal(409, 'auth.refusals.already_confirmed');
    await orderConfirmation(tx, email, visit.language);
  }).catch(refuseTakenAddress);
}

export function confirmAddress(visit: Visit, { id, email }: Caller, code: string): Promise<void> {
  return redeemCode(visit, { email, purpose: 'confirm_email', code }, async (tx) => {
    // The address may have been corrected since this request began.
    const { rowCount } = await tx.db
      .update(users)
      .set({ emailConfirmedAt: tx.now() })
      .where(and(eq(users.id, id), eq(users.email, email)));
    if (!rowCount) throw wrongCode();
    await accessChanged.send(tx, { memberId: id });
  });
}
