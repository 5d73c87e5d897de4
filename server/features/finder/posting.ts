import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { tz, TZDate } from '@date-fns/tz';
import { and, eq } from 'drizzle-orm';

import { dayOf, endOfDay } from '@/domain/finder/deadline';
import { requirementSchema } from '@/domain/finder/schema';
import { LIMITS } from '@/domain/limits';
import { object, problem, text, uuid } from '@/domain/validation';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { defineQueue } from '@/server/platform/jobs';
import { found, parse, Refusal } from '@/server/platform/refusal';

import { isOpen } from './open';
import { requirements } from './tables';

/** Matching works this queue. */
export const requirementPosted = defineQueue<{ requirementId: string }>('requirement-posted');

function isTimeZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
}

const envelopeSchema = object({
  id: uuid().default(() => randomUUID()),
  timeZone: text(64).default('UTC').test('zone', problem('finder.problems.timeZone'), isTimeZone),
});

function readPost(input: object, now: Date) {
  const { id, timeZone } = parse(envelopeSchema, input);
  const fields = parse(requirementSchema(dayOf(new TZDate(now, timeZone))), input);
  const closesAt = endOfDay(fields.deadline, { in: tz(timeZone) });
  return { ...fields, id, timeZone, closesAt };
}

/** Posts a requirement and gives its id. Sent again under the client's own `id`, it posts nothing. */
export function postRequirement(ctx: Context, buyerId: string, input: object): Promise<string> {
  const posted = { ...readPost(input, ctx.now()), buyerId };
  return transaction(ctx, async (tx) => {
    // One buyer's posts take turns, so that racing ones cannot pass the limit together.
    await tx.db.select().from(profiles).where(eq(profiles.id, buyerId)).for('no key update');
    const { rowCount } = await tx.db
      .insert(requirements)
      .values({ ...posted, createdAt: tx.now() })
      .onConflictDoNothing();

    if (!rowCount) {
      const first = found(
        await tx.db.select().from(requirements).where(eq(requirements.id, posted.id)),
      );
      if (isDeepStrictEqual(first, { ...first, ...posted })) return posted.id;
      throw new Refusal(409, 'finder.refusals.already_posted');
    }

    const max = LIMITS.openRequirements;
    const own = and(eq(requirements.buyerId, buyerId), isOpen(tx));
    if ((await tx.db.$count(requirements, own)) > max)
      throw new Refusal(409, 'finder.refusals.too_many_open', { params: { max } });
    await requirementPosted.add(tx, { requirementId: posted.id });
    return posted.id;
  });
}
