import { and, eq } from 'drizzle-orm';

import { profiles, users } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { Refusal } from '@/server/platform/refusal';
import type { Member } from '@/server/platform/route';

import { orderCode, redeemCode, wrongCode } from './codes';
import { limitCodes, type Visit } from './limits';

export function requireSms(ctx: Context): void {
  if (!ctx.sms) throw new Refusal(409, 'auth.refusals.sms_unavailable');
}

export async function confirmedPhoneOf(ctx: Context, email: string) {
  const [holder] = await ctx.db
    .select({ id: profiles.id, phone: profiles.phone })
    .from(users)
    .innerJoin(profiles, eq(profiles.id, users.id))
    .where(and(eq(users.email, email), eq(profiles.phoneConfirmed, true)));
  return holder;
}

export async function requestPhoneCode(visit: Visit, caller: Member): Promise<void> {
  const { email, profile } = caller;
  requireSms(visit.ctx);
  // Otherwise a stranger could sign up with someone's address and keep a way in by phone.
  if (!caller.emailConfirmed) throw new Refusal(403, 'auth.refusals.email_unconfirmed');
  await limitCodes(visit, email, profile.phone);
  await orderCode(
    visit.ctx,
    { email, purpose: 'confirm_phone', channel: 'sms', recipient: profile.phone },
    visit.language,
  );
}

export function confirmPhone(visit: Visit, { id, email }: Member, code: string): Promise<void> {
  return redeemCode(visit, { email, purpose: 'confirm_phone', code }, async (tx, order) => {
    const [profile] = await tx.db
      .update(profiles)
      .set({ phoneConfirmed: true })
      .where(eq(profiles.id, id))
      .returning();
    if (profile?.phone !== order.recipient) throw wrongCode();
  });
}
