import { isDeepStrictEqual } from 'node:util';

import { and, eq } from 'drizzle-orm';

import { offerSchema, type OfferInput } from '@/domain/finder/schema';
import { problem } from '@/domain/validation';
import { onSale } from '@/server/features/listings/reading';
import { listings } from '@/server/features/listings/tables';
import { notify } from '@/server/features/notifications/notify';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, invalid, parse, Refusal } from '@/server/platform/refusal';

import { assertMove, lockExchange, lockResponse } from './moves';
import { responses } from './tables';

async function termsOf(tx: Context, sellerId: string, offer: OfferInput) {
  const quoted = { ...offer, price: offer.offeredPrice, status: 'sent' as const };
  if (!offer.listingId) return quoted;
  const [stone] = await tx.db
    .select({ price: listings.askingPrice, currency: listings.currency })
    .from(listings)
    .where(and(eq(listings.id, offer.listingId), eq(listings.sellerId, sellerId), onSale(tx)));
  if (!stone) throw invalid({ listingId: problem('finder.problems.notYourStone') });
  return { ...quoted, ...(!offer.offeredPrice && stone), carat: null };
}

/** Sends a seller's one response, or changes it, and gives its id. */
export function respond(
  ctx: Context,
  sellerId: string,
  requirementId: string,
  input: object,
): Promise<string> {
  const offer = parse(offerSchema, input);
  return transaction(ctx, async (tx) => {
    const exchange = await lockExchange(tx, requirementId, sellerId);
    const { requirement, response: earlier } = exchange;
    if (requirement.buyerId === sellerId) throw new Refusal(403, 'finder.refusals.own_requirement');
    assertMove(tx, exchange, 'sent');

    const terms = await termsOf(tx, sellerId, offer);
    // A retry must not outdate the version that the buyer is looking at.
    if (earlier && isDeepStrictEqual(earlier, { ...earlier, ...terms })) return earlier.id;

    const next = { ...terms, version: (earlier?.version ?? 0) + 1, updatedAt: tx.now() };
    const { id } = found(
      await tx.db
        .insert(responses)
        .values({ ...next, requirementId, sellerId, createdAt: tx.now() })
        .onConflictDoUpdate({ target: [responses.requirementId, responses.sellerId], set: next })
        .returning({ id: responses.id }),
    );
    const subject = { kind: 'response', requirementId, revised: !!earlier } as const;
    await notify(tx, requirement.buyerId, subject, sellerId);
    return id;
  });
}

export function withdraw(ctx: Context, sellerId: string, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const exchange = await lockResponse(tx, id, { sellerId });
    if (exchange.response.status === 'withdrawn') return;
    assertMove(tx, exchange, 'withdrawn');
    await tx.db
      .update(responses)
      .set({ status: 'withdrawn', updatedAt: tx.now() })
      .where(eq(responses.id, id));
  });
}
