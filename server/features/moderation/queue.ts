import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { REPORT_STATUSES, type ReportPage } from '@/domain/report';
import { keyOf, object } from '@/domain/validation';
import { messages } from '@/server/features/chat/tables';
import { listingsById } from '@/server/features/listings/reading';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst, oldestFirst } from '@/server/platform/paging';
import { parse } from '@/server/platform/refusal';

import { reports } from './tables';

const querySchema = object({ status: keyOf(REPORT_STATUSES).default('open') });
const reporter = alias(profiles, 'reporter');
const decider = alias(profiles, 'decider');

/** A reviewer is never shown a report about themselves, which would name its reporter. */
export async function listReports(
  ctx: Context,
  reviewerId: string,
  query: unknown,
): Promise<ReportPage> {
  const isOpen = parse(querySchema, query).status === 'open';
  const page = isOpen
    ? oldestFirst(query, reports.createdAt, reports.id)
    : newestFirst(query, reports.decidedAt, reports.id);
  const aboutOthers = ne(reports.accusedId, reviewerId);
  const rows = await ctx.db
    .select({
      report: reports,
      accused: companyColumns,
      reporterName: reporter.companyName,
      decidedByName: decider.displayName,
      message: { text: messages.text, photoUrl: messages.photoUrl },
    })
    .from(reports)
    .innerJoin(profiles, eq(profiles.id, reports.accusedId))
    .leftJoin(reporter, eq(reporter.id, reports.reporterId))
    .leftJoin(decider, eq(decider.id, reports.decidedBy))
    .leftJoin(messages, and(eq(reports.targetType, 'message'), eq(messages.id, reports.targetId)))
    .where(and(aboutOthers, (isOpen ? isNull : isNotNull)(reports.action), page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  const listingIds = rows.flatMap(({ report }) =>
    report.targetType === 'listing' ? report.targetId : [],
  );
  const listings = await listingsById(ctx, listingIds, reviewerId);

  return {
    openCount: await ctx.db.$count(reports, and(aboutOthers, isNull(reports.action))),
    ...page.toPage(
      rows,
      ({ report }) => [report.decidedAt ?? report.createdAt, report.id],
      ({
        report: { id, targetType, targetId, reason, action, createdAt, decidedAt, liftedAt },
        ...people
      }) => ({
        ...{ id, targetType, targetId, reason, action, ...people },
        listing: listings.get(targetId) ?? null,
        createdAt: createdAt.toISOString(),
        decidedAt: decidedAt?.toISOString() ?? null,
        liftedAt: liftedAt?.toISOString() ?? null,
      }),
    ),
  };
}
