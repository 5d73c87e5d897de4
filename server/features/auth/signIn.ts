import { eq, isNull } from 'drizzle-orm';

import type { CodeRequest, CodeSignIn, Credentials } from '@/domain/credentials';
import { endSessions, openSession } from '@/server/features/members/sessions';
import { users } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { orderCode, redeemCode, wrongCode } from './codes';
import { limitCodes, limitPasswordGuesses, type Visit } from './limits';
import { passwordMatches } from './passwords';
import { confirmedPhoneOf, requireSms } from './phone';

const wrongCredentials = () => new Refusal(401, 'auth.refusals.wrong_credentials');

export function signInByPassword(visit: Visit, { email, password }: Credentials): Promise<string> {
  const { ctx } = visit;
  return limitPasswordGuesses(visit, email, async () => {
    const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
    const matches = await passwordMatches(user?.passwordHash, password);
    if (!user || !matches) throw wrongCredentials();
    return transaction(ctx, async (tx) => {
      // A reset that finished meanwhile must not be outlived by this session.
      const [now] = await tx.db.select().from(users).where(eq(users.id, user.id)).for('share');
      if (now?.passwordHash !== user.passwordHash) throw wrongCredentials();
      return openSession(tx, user.id);
    });
  });
}

/**
 * The account of an address that a code has just proved, made if there is none. Whoever signed up
 * with it and never confirmed may be a stranger, so their password and sessions end here.
 */
export async function claimAddress(tx: Context, email: string): Promise<string> {
  const [claimed] = await tx.db
    .insert(users)
    .values({ email, emailConfirmedAt: tx.now(), createdAt: tx.now() })
    .onConflictDoUpdate({
      target: users.email,
      set: { emailConfirmedAt: tx.now(), passwordHash: null },
      setWhere: isNull(users.emailConfirmedAt),
    })
    .returning();
  if (!claimed) return found(await tx.db.select().from(users).where(eq(users.email, email))).id;
  await endSessions(tx, claimed.id);
  return claimed.id;
}

export async function requestSignInCode(
  visit: Visit,
  { email, channel }: CodeRequest,
): Promise<void> {
  const { ctx, language } = visit;
  if (channel === 'sms') requireSms(ctx);
  await limitCodes(visit, email);
  const recipient =
    channel === 'sms' ? ((await confirmedPhoneOf(ctx, email))?.phone ?? null) : email;
  await orderCode(ctx, { email, purpose: 'sign_in', channel, recipient }, language);
}

export function signInByCode(visit: Visit, { email, code }: CodeSignIn): Promise<string> {
  return redeemCode(visit, { email, purpose: 'sign_in', code }, async (tx, order) => {
    if (order.channel === 'email') return openSession(tx, await claimAddress(tx, email));
    const holder = await confirmedPhoneOf(tx, email);
    if (holder?.phone !== order.recipient) throw wrongCode();
    return openSession(tx, holder.id);
  });
}
