import { and, eq } from 'drizzle-orm';

import { responseMoves } from '@/domain/finder/lifecycle';
import type { ResponseStatus } from '@/domain/finder/statuses';
import { notBlocked } from '@/server/features/blocking/between';
import { statusAt } from '@/server/features/finder/reading';
import { requirements, type RequirementRow } from '@/server/features/finder/tables';
import type { Context } from '@/server/platform/context';
import { found, Refusal } from '@/server/platform/refusal';

import { responses, type ResponseRow } from './tables';

interface Exchange {
  requirement: RequirementRow;
  response?: ResponseRow;
}

/**
 * A requirement and one seller's response to it. Every change to either holds this lock on the
 * requirement, so racing requests take turns and each sees what the one before it did.
 */
export async function lockExchange(
  tx: Context,
  requirementId: string,
  sellerId: string,
): Promise<Exchange> {
  const { requirement, onSpeakingTerms } = found(
    await tx.db
      .select({
        requirement: requirements,
        onSpeakingTerms: notBlocked(sellerId, requirements.buyerId),
      })
      .from(requirements)
      .where(eq(requirements.id, requirementId))
      .for('no key update'),
  );
  if (!onSpeakingTerms) throw new Refusal(403, 'finder.refusals.member_unavailable');
  const [response] = await tx.db
    .select()
    .from(responses)
    .where(and(eq(responses.requirementId, requirementId), eq(responses.sellerId, sellerId)));
  return { requirement, response };
}

/** The same by the response's id, for the one member who is its `party`. */
export async function lockResponse(
  tx: Context,
  id: string,
  party: { buyerId: string } | { sellerId: string },
): Promise<Required<Exchange>> {
  const isParty =
    'buyerId' in party
      ? eq(requirements.buyerId, party.buyerId)
      : eq(responses.sellerId, party.sellerId);
  const { requirementId, sellerId } = found(
    await tx.db
      .select({ requirementId: requirements.id, sellerId: responses.sellerId })
      .from(responses)
      .innerJoin(requirements, eq(requirements.id, responses.requirementId))
      .where(and(eq(responses.id, id), isParty)),
  );
  const { requirement, response } = await lockExchange(tx, requirementId, sellerId);
  return { requirement, response: found(response ? [response] : []) };
}

export function assertMove(
  tx: Context,
  { requirement, response }: Exchange,
  to: ResponseStatus,
): void {
  if (responseMoves(statusAt(tx.now(), requirement), response?.status).includes(to)) return;
  if (responseMoves('open', response?.status).includes(to))
    throw new Refusal(409, 'finder.refusals.requirement_ended');
  const isWithdrawn = response?.status === 'withdrawn';
  throw new Refusal(409, `finder.refusals.response_${isWithdrawn ? 'withdrawn' : 'decided'}`);
}
