import { and, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';

import { events } from '@/server/features/activity/tables';
import { notBlocked } from '@/server/features/blocking/between';
import { isOpen } from '@/server/features/finder/open';
import { requirementPosted } from '@/server/features/finder/posting';
import { requirements } from '@/server/features/finder/tables';
import { listings } from '@/server/features/listings/tables';
import { listingsOffered } from '@/server/features/listings/writing';
import { profiles, subscriptions } from '@/server/features/members/tables';
import { notifyOnce } from '@/server/features/notifications/notify';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { defineQueue } from '@/server/platform/jobs';

import { isMatch, suits } from './rule';

/** The side that is new: one requirement, or some listings. */
type Newcomer = { requirementId: string } | { listingIds: string[] };

// The rest of a large import goes to the back of the queue, so that nobody waits behind it.
const LISTINGS_PER_JOB = 500;

// A broad requirement has a hundred times more matches than sellers. Logging them has a queue of
// its own, so that it never delays a notice.
const matchesToLog = defineQueue<Newcomer>('matches-to-log');

/** The `from` clause of a newcomer's matching pairs. */
async function pairsOf(ctx: Context, newcomer: Newcomer): Promise<SQL> {
  const joinedOn = (rule?: SQL) => sql`${listings} join ${requirements} on ${rule ?? sql`false`}`;
  if ('listingIds' in newcomer)
    return joinedOn(and(inArray(listings.id, newcomer.listingIds), isMatch(ctx)));
  const stillOpen = and(eq(requirements.id, newcomer.requirementId), isOpen(ctx));
  const [wanted] = await ctx.db.select().from(requirements).where(stillOpen);
  return joinedOn(wanted && and(stillOpen, suits(ctx, wanted)));
}

const matchSubject = sql`jsonb_build_object('kind', 'match', 'requirementId', ${requirements.id})`;

async function tellStockists(tx: Context, newcomer: Newcomer): Promise<void> {
  await notifyOnce(
    tx,
    'matches',
    sql`select ${listings.sellerId}, ${requirements.buyerId}, ${matchSubject}
        from ${await pairsOf(tx, newcomer)}
        group by ${listings.sellerId}, ${requirements.id}`,
  );
  await matchesToLog.add(tx, newcomer);
}

function tellSpecialists(tx: Context, requirementId: string): Promise<void> {
  const canAnswer = and(
    eq(profiles.verificationStatus, 'approved'),
    eq(profiles.sellerStatus, 'approved'),
    eq(subscriptions.plan, 'pro'),
    gt(subscriptions.expiresAt, tx.now()),
    ne(profiles.id, requirements.buyerId),
    notBlocked(profiles.id, requirements.buyerId),
  );
  return notifyOnce(
    tx,
    'specialties',
    sql`select ${profiles.id}, ${requirements.buyerId}, ${matchSubject} || '{"bySpecialty": true}'
        from ${requirements}
        join ${profiles} on ${requirements.species} = any(${profiles.specialties})
        join ${subscriptions} on ${subscriptions.profileId} = ${profiles.id}
        where ${and(eq(requirements.id, requirementId), isOpen(tx), canAnswer)}`,
  );
}

async function logMatches(ctx: Context, newcomer: Newcomer): Promise<void> {
  // The unique index makes each pair count once; the order keeps overlapping jobs from deadlocking.
  await ctx.db.execute(sql`
    insert into ${events} (type, seller_id, listing_id, requirement_id, actor_id, at)
    select 'match', ${listings.sellerId}, ${listings.id}, ${requirements.id},
      ${requirements.buyerId}, ${ctx.now().toISOString()}::timestamptz
    from ${await pairsOf(ctx, newcomer)}
    order by ${requirements.id}, ${listings.id}
    on conflict do nothing`);
}

export const matchingWorkers = [
  requirementPosted.worker((ctx, { requirementId }) =>
    transaction(ctx, async (tx) => {
      await tellStockists(tx, { requirementId });
      await tellSpecialists(tx, requirementId);
    }),
  ),
  listingsOffered.worker((ctx, { listingIds }) =>
    transaction(ctx, async (tx) => {
      await tellStockists(tx, { listingIds: listingIds.slice(0, LISTINGS_PER_JOB) });
      const rest = listingIds.slice(LISTINGS_PER_JOB);
      if (rest.length > 0) await listingsOffered.add(tx, { listingIds: rest });
    }),
  ),
  matchesToLog.worker(logMatches),
];
