import { createHash, randomBytes } from 'node:crypto';

import { addDays } from 'date-fns';
import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';

import type { Context } from '@/server/platform/context';
import { prepared } from '@/server/platform/prepared';
import { Refusal } from '@/server/platform/refusal';
import type { Caller } from '@/server/platform/route';
import { defineSignal } from '@/server/platform/signals';

import { presentProfile, presentSubscription } from './present';
import { profiles, sessions, subscriptions, users } from './tables';

const SESSION_DAYS = 60;

/**
 * Sent when a member's sessions end or their standing changes. Their sockets are checked again:
 * those that no longer pass are closed, and the rest are told to read `GET /me` anew.
 */
export const accessChanged = defineSignal<{ memberId: string }>('access-changed');

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function openSession(ctx: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await ctx.db.insert(sessions).values({
    userId,
    tokenHash: hashToken(token),
    createdAt: ctx.now(),
    expiresAt: addDays(ctx.now(), SESSION_DAYS),
  });
  return token;
}

export async function endSession(ctx: Context, { id, sessionId }: Caller): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  await accessChanged.send(ctx, { memberId: id });
}

/** Signs a member out everywhere, or everywhere but in one session. */
export async function endSessions(ctx: Context, userId: string, keptId?: string): Promise<void> {
  const others = keptId ? ne(sessions.id, keptId) : undefined;
  await ctx.db.delete(sessions).where(and(eq(sessions.userId, userId), others));
  await accessChanged.send(ctx, { memberId: userId });
}

export async function requireSession(ctx: Context, sessionId: string): Promise<void> {
  const isOpen = (await ctx.db.$count(sessions, eq(sessions.id, sessionId))) > 0;
  if (!isOpen) throw new Refusal(401, 'refusals.sign_in_required');
}

export async function forgetExpiredSessions(ctx: Context): Promise<void> {
  const expired = await ctx.db
    .delete(sessions)
    .where(lte(sessions.expiresAt, ctx.now()))
    .returning({ memberId: sessions.userId });
  for (const member of expired) await accessChanged.send(ctx, member);
}

const callerByToken = prepared((db) =>
  db
    .select({
      sessionId: sessions.id,
      id: users.id,
      email: users.email,
      emailConfirmedAt: users.emailConfirmedAt,
      hasPassword: sql<boolean>`${users.passwordHash} is not null`,
      profile: profiles,
      subscription: subscriptions,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.id, users.id))
    .leftJoin(subscriptions, eq(subscriptions.profileId, users.id))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('caller_by_token'),
);

export async function authenticate(ctx: Context, token: string): Promise<Caller | null> {
  const [row] = await callerByToken(ctx).execute({ tokenHash: hashToken(token), now: ctx.now() });
  if (!row) return null;
  return {
    sessionId: row.sessionId,
    id: row.id,
    email: row.email,
    emailConfirmed: row.emailConfirmedAt !== null,
    hasPassword: row.hasPassword,
    profile: row.profile && presentProfile(row.profile),
    subscription: row.subscription && presentSubscription(row.subscription, ctx.now()),
  };
}
