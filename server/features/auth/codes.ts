import { randomInt, randomUUID } from 'node:crypto';

import { addMinutes, subDays } from 'date-fns';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';

import { CODE, type CodeChannel } from '@/domain/credentials';
import type { Language } from '@/domain/language';
import { problem } from '@/domain/validation';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { defineQueue } from '@/server/platform/jobs';
import { Refusal } from '@/server/platform/refusal';
import { word } from '@/server/platform/wording';

import { limitGuesses, type Visit } from './limits';
import { hashPassword, passwordMatches } from './passwords';
import { oneTimeCodes, type CodePurpose } from './tables';

interface CodeOrder {
  email: string;
  purpose: CodePurpose;
  channel: CodeChannel;
  recipient: string | null;
}

const codeOrdered = defineQueue<{ id: string; language: Language }>('send-code');

export const wrongCode = () =>
  new Refusal(400, 'auth.refusals.wrong_code', {
    fields: { code: problem('auth.refusals.wrong_code') },
  });

/**
 * Cancels the earlier code and queues a new one. It does the same work with no recipient, so that
 * timing does not tell who is a member.
 */
export function orderCode(ctx: Context, order: CodeOrder, language: Language): Promise<void> {
  const row = { ...order, id: randomUUID(), codeHash: null, tries: 0, expiresAt: ctx.now() };
  return transaction(ctx, async (tx) => {
    await tx.db
      .insert(oneTimeCodes)
      .values(row)
      .onConflictDoUpdate({ target: [oneTimeCodes.email, oneTimeCodes.purpose], set: row });
    await codeOrdered.add(tx, { id: row.id, language });
  });
}

/** The code is made here, so it never sits in the queue, and its minutes start when it is sent. */
export const codeSender = codeOrdered.worker(async (ctx, { id, language }) => {
  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  // A fast hash of six digits could be reversed at once.
  const [order] = await ctx.db
    .update(oneTimeCodes)
    .set({ codeHash: await hashPassword(code), expiresAt: addMinutes(ctx.now(), CODE.minutes) })
    .where(and(eq(oneTimeCodes.id, id), isNotNull(oneTimeCodes.recipient)))
    .returning();
  if (!order?.recipient) return;

  const to = order.recipient;
  const use = word(language, `auth.codeUse.${order.purpose}`);
  const params = { code, use, minutes: CODE.minutes };
  if (order.channel === 'sms')
    return ctx.sms?.send({ to, text: word(language, 'auth.codeText', params) });
  await ctx.mailer.send({
    to,
    subject: word(language, 'auth.codeMail.subject', { use }),
    text: word(language, 'auth.codeMail.text', params),
  });
});

/** Uses a code up, in one transaction with whatever it unlocks. */
export function redeemCode<Result>(
  visit: Visit,
  { email, purpose, code }: { email: string; purpose: CodePurpose; code: string },
  unlock: (tx: Context, order: CodeOrder) => Promise<Result>,
): Promise<Result> {
  const { ctx } = visit;
  return limitGuesses(visit, async () => {
    // The try is counted before it is judged, so parallel guesses get no more than their share.
    const [live] = await ctx.db
      .update(oneTimeCodes)
      .set({ tries: sql`${oneTimeCodes.tries} + 1` })
      .where(
        and(
          eq(oneTimeCodes.email, email),
          eq(oneTimeCodes.purpose, purpose),
          lt(oneTimeCodes.tries, CODE.tries),
          gt(oneTimeCodes.expiresAt, ctx.now()),
        ),
      )
      .returning();
    const matches = await passwordMatches(live?.codeHash, code);
    if (!live || !matches) throw wrongCode();

    return transaction(ctx, async (tx) => {
      const { rowCount } = await tx.db.delete(oneTimeCodes).where(eq(oneTimeCodes.id, live.id));
      if (!rowCount) throw wrongCode();
      return unlock(tx, live);
    });
  });
}

export async function cancelCodes(ctx: Pick<Context, 'db'>, email: string): Promise<void> {
  await ctx.db.delete(oneTimeCodes).where(eq(oneTimeCodes.email, email));
}

/** Waits a day, since an order whose mail is still being retried has no live code either. */
export async function forgetExpiredCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, subDays(ctx.now(), 1)));
}
