import { eq } from 'drizzle-orm';

import type { PasswordChange, PasswordReset } from '@/domain/credentials';
import type { Language } from '@/domain/language';
import { problem } from '@/domain/validation';
import { endSessions, openSession, requireSession } from '@/server/features/members/sessions';
import { users } from '@/server/features/members/tables';
import { transaction } from '@/server/platform/database';
import { defineQueue } from '@/server/platform/jobs';
import { found, invalid } from '@/server/platform/refusal';
import type { Caller } from '@/server/platform/route';
import { word } from '@/server/platform/wording';

import { orderCode, redeemCode } from './codes';
import { limitCodes, limitPasswordGuesses, type Visit } from './limits';
import { hashPassword, passwordMatches } from './passwords';
import { claimAddress } from './signIn';

const passwordChanged = defineQueue<{ userId: string; language: Language }>('password-changed');

const wrongPassword = () => invalid({ currentPassword: problem('auth.problems.wrongPassword') });

export async function requestReset(visit: Visit, email: string): Promise<void> {
  const { ctx, language } = visit;
  await limitCodes(visit, email);
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  const recipient = user?.email ?? null;
  await orderCode(ctx, { email, purpose: 'reset', channel: 'email', recipient }, language);
}

export function resetPassword(
  visit: Visit,
  { email, code, password }: PasswordReset,
): Promise<string> {
  return redeemCode(visit, { email, purpose: 'reset', code }, async (tx) => {
    const passwordHash = await hashPassword(password);
    const userId = await claimAddress(tx, email);
    await tx.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await endSessions(tx, userId);
    return openSession(tx, userId);
  });
}

/** Signs every other device out, and tells the member by mail in case it was not their doing. */
export function changePassword(
  visit: Visit,
  { id, email, sessionId }: Caller,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  return limitPasswordGuesses(visit, email, () =>
    transaction(visit.ctx, async (tx) => {
      const user = found(
        await tx.db.select().from(users).where(eq(users.id, id)).for('no key update'),
      );
      // The address's real owner may have claimed the account while this request waited.
      await requireSession(tx, sessionId);
      if (user.passwordHash && !(await passwordMatches(user.passwordHash, currentPassword)))
        throw wrongPassword();
      const passwordHash = await hashPassword(password);
      await tx.db.update(users).set({ passwordHash }).where(eq(users.id, id));
      await endSessions(tx, id, sessionId);
      if (user.emailConfirmedAt)
        await passwordChanged.add(tx, { userId: id, language: visit.language });
    }),
  );
}

export const passwordMailer = passwordChanged.worker(async (ctx, { userId, language }) => {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
  if (!user) return;
  await ctx.mailer.send({
    to: user.email,
    subject: word(language, 'auth.passwordMail.subject'),
    text: word(language, 'auth.passwordMail.text', { support: ctx.settings.supportEmail }),
  });
});
