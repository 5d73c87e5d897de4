import { and, eq, exists, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { ApplicationKind, Review, ReviewList, Submission } from '@/domain/verification';
import type { Page } from '@/domain/wire';
import { presentProfile } from '@/server/features/members/present';
import { profiles, users } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst, oldestFirst } from '@/server/platform/paging';

import { verificationDocs as docs, type SubmissionRow } from './tables';

const reviewers = alias(profiles, 'reviewers');
const namesakes = alias(profiles, 'namesakes');

const isWaiting = eq(docs.status, 'pending');
const LISTS = {
  business: and(isWaiting, inArray(docs.kind, ['business', 'change'])),
  seller: and(isWaiting, eq(docs.kind, 'seller')),
  decided: isNotNull(docs.decidedAt),
};

export function presentSubmission(row: SubmissionRow): Submission {
  const { id, kind, companyName, country, fileUrl, reference, status, reason } = row;
  return {
    ...{ id, kind, companyName, country, fileUrl, reference, status, reason },
    submittedAt: row.submittedAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}

export async function listOwnSubmissions(
  ctx: Context,
  profileId: string,
  query: unknown,
): Promise<Page<Submission>> {
  const page = newestFirst(query, docs.submittedAt, docs.id);
  const rows = await ctx.db
    .select()
    .from(docs)
    .where(and(eq(docs.profileId, profileId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  return page.toPage(rows, (row) => [row.submittedAt, row.id], presentSubmission);
}

/** With no `list`, all that is waiting. */
export async function listReviews(
  { db }: Context,
  list: ReviewList | undefined,
  query: unknown,
): Promise<Page<Review>> {
  const page =
    list === 'decided'
      ? newestFirst(query, docs.decidedAt, docs.id)
      : oldestFirst(query, docs.submittedAt, docs.id);
  const namesake = db
    .select({ id: namesakes.id })
    .from(namesakes)
    .where(
      and(
        sql`lower(${namesakes.companyName}) = lower(${docs.companyName})`,
        eq(namesakes.verificationStatus, 'approved'),
        ne(namesakes.id, docs.profileId),
      ),
    );
  const rows = await db
    .select({
      submission: docs,
      profile: profiles,
      email: users.email,
      decidedByName: reviewers.displayName,
      nameInUse: exists(namesake).mapWith(Boolean),
    })
    .from(docs)
    .innerJoin(profiles, eq(profiles.id, docs.profileId))
    .innerJoin(users, eq(users.id, docs.profileId))
    .leftJoin(reviewers, eq(reviewers.id, docs.decidedBy))
    .where(and(list ? LISTS[list] : isWaiting, page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  return page.toPage(
    rows,
    ({ submission }) => [submission.decidedAt ?? submission.submittedAt, submission.id],
    ({ submission, profile, email, ...findings }) => ({
      ...presentSubmission(submission),
      ...findings,
      applicant: { ...presentProfile(profile), email },
      earlierReason: submission.earlierReason,
      decidedBy: submission.decidedBy,
    }),
  );
}

export async function countWaiting({ db }: Context): Promise<Record<ApplicationKind, number>> {
  const [business, seller] = await Promise.all([
    db.$count(docs, LISTS.business),
    db.$count(docs, LISTS.seller),
  ]);
  return { business, seller };
}
