import { and, eq, inArray, ne, not, type SQL } from 'drizzle-orm';

import { responseMoves } from '@/domain/finder/lifecycle';
import { REQUIREMENT_STATUSES } from '@/domain/finder/statuses';
import { OWN_VIEWS, type OwnRequirement } from '@/domain/finder/types';
import { keyOf, object } from '@/domain/validation';
import type { Page } from '@/domain/wire';
import { notBlocked } from '@/server/features/blocking/between';
import { isOpen } from '@/server/features/finder/open';
import { presentRequirement, requirementColumns } from '@/server/features/finder/reading';
import { requirements } from '@/server/features/finder/tables';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst } from '@/server/platform/paging';
import { found, parse } from '@/server/platform/refusal';

import { responses } from './tables';

const viewSchema = object({ view: keyOf(OWN_VIEWS) });

const awaitsDecision = and(
  eq(responses.status, 'sent'),
  inArray(
    requirements.status,
    REQUIREMENT_STATUSES.filter((status) => responseMoves(status, 'sent').includes('accepted')),
  ),
);

function selectOwn(ctx: Context, buyerId: string, which?: SQL) {
  const received = and(
    eq(responses.requirementId, requirements.id),
    notBlocked(buyerId, responses.sellerId),
  );
  return ctx.db
    .select({
      ...requirementColumns,
      responseCount: ctx.db.$count(responses, and(received, ne(responses.status, 'withdrawn'))),
      undecidedCount: ctx.db.$count(responses, and(received, awaitsDecision)),
    })
    .from(requirements)
    .innerJoin(profiles, eq(profiles.id, requirements.buyerId))
    .where(and(eq(requirements.buyerId, buyerId), which));
}

function presentOwn(
  { row, buyer, ...counts }: Awaited<ReturnType<typeof selectOwn>>[number],
  now: Date,
): OwnRequirement {
  return { ...presentRequirement({ row, buyer }, now), ...counts };
}

export async function readOwnRequirement(ctx: Context, buyerId: string, id: string) {
  return presentOwn(found(await selectOwn(ctx, buyerId, eq(requirements.id, id))), ctx.now());
}

export async function listOwnRequirements(
  ctx: Context,
  buyerId: string,
  query: unknown,
): Promise<Page<OwnRequirement>> {
  const { view } = parse(viewSchema, query);
  const page = newestFirst(query, requirements.createdAt, requirements.id);
  const inView = view && (view === 'open' ? isOpen(ctx) : not(isOpen(ctx)));
  const rows = await selectOwn(ctx, buyerId, and(inView, page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  return page.toPage(
    rows,
    ({ row }) => [row.createdAt, row.id],
    (own) => presentOwn(own, ctx.now()),
  );
}
