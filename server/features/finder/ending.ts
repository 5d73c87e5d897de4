import { and, eq, lte } from 'drizzle-orm';

import { REQUIREMENT_MOVES, type Ending } from '@/domain/finder/lifecycle';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { isOpen } from './open';
import { statusAt } from './reading';
import { requirements } from './tables';

export function endRequirement(
  ctx: Context,
  buyerId: string,
  id: string,
  status: Ending,
): Promise<void> {
  const own = and(eq(requirements.id, id), eq(requirements.buyerId, buyerId));
  return transaction(ctx, async (tx) => {
    const row = found(await tx.db.select().from(requirements).where(own).for('no key update'));
    if (row.status === status) return;
    if (!REQUIREMENT_MOVES[statusAt(tx.now(), row)].includes(status))
      throw new Refusal(409, 'finder.refusals.requirement_ended');
    await tx.db.update(requirements).set({ status }).where(own);
  });
}

/** For a member who has lost their approval, whose requirements must stop reaching sellers. */
export async function closeRequirementsOf(tx: Context, buyerId: string): Promise<void> {
  await tx.db
    .update(requirements)
    .set({ status: 'closed' })
    .where(and(eq(requirements.buyerId, buyerId), isOpen(tx)));
}

/** Takes every deadline that has passed, however long ago, so a missed or a second run is harmless. */
export async function expireRequirements(ctx: Context): Promise<void> {
  await ctx.db
    .update(requirements)
    .set({ status: 'expired' })
    .where(and(eq(requirements.status, 'open'), lte(requirements.closesAt, ctx.now())));
}
