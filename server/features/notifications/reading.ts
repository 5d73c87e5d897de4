import { and, eq, isNull } from 'drizzle-orm';

import type { Notice } from '@/domain/notice';
import type { Page } from '@/domain/wire';
import { notBlocked } from '@/server/features/blocking/between';
import { requirements } from '@/server/features/finder/tables';
import { companyColumns } from '@/server/features/members/present';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';
import { newestFirst } from '@/server/platform/paging';

import { notices } from './tables';

const { species, varieties, colours, shapes, caratMin, caratMax } = requirements;

/** A block also hides what the other member caused before it, until it is undone. */
const shownTo = (profileId: string) =>
  and(eq(notices.profileId, profileId), notBlocked(profileId, notices.senderId));

export function selectNotices(ctx: Context) {
  return ctx.db
    .select({
      row: notices,
      sender: companyColumns,
      requirement: { species, varieties, colours, shapes, caratMin, caratMax },
    })
    .from(notices)
    .leftJoin(profiles, eq(profiles.id, notices.senderId))
    .leftJoin(requirements, eq(requirements.id, notices.requirementId));
}

type FoundNotice = Awaited<ReturnType<typeof selectNotices>>[number];

export function presentNotice({ row, sender, requirement }: FoundNotice): Notice {
  return {
    ...row.subject,
    id: row.id,
    read: row.readAt !== null,
    sender: row.senderId ? (sender as Notice['sender']) : null,
    requirement,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listNotices(
  ctx: Context,
  profileId: string,
  query: unknown,
): Promise<Page<Notice>> {
  const page = newestFirst(query, notices.createdAt, notices.id);
  const rows = await selectNotices(ctx)
    .where(and(shownTo(profileId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.fetch);
  return page.toPage(rows, ({ row }) => [row.createdAt, row.id], presentNotice);
}

export function countUnread(ctx: Context, profileId: string): Promise<number> {
  return ctx.db.$count(notices, and(shownTo(profileId), isNull(notices.readAt)));
}
