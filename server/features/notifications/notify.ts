import { sql, type SQL } from 'drizzle-orm';

import type { NoticeChoice, NoticeSubject } from '@/domain/notice';
import type { Context } from '@/server/platform/context';
import { found } from '@/server/platform/refusal';

import { choicesOf, hasChosen } from './choices';
import { announce, type Arrival } from './delivery';
import { notices } from './tables';

const SILENCED_BY: Partial<Record<NoticeSubject['kind'], NoticeChoice>> = {
  match: 'matches',
  response: 'responses',
  accepted: 'outcomes',
  declined: 'outcomes',
};

/**
 * Puts a notice on a member's list, unless they have turned its kind off. Call it inside the
 * transaction that gives cause for it. It replaces the sender's earlier one on the same matter.
 */
export async function notify(
  tx: Pick<Context, 'db' | 'now'>,
  profileId: string,
  subject: NoticeSubject,
  senderId?: string,
): Promise<void> {
  const choice = SILENCED_BY[subject.kind];
  if (choice && !(await choicesOf(tx, profileId))[choice]) return;
  const fresh = { subject, readAt: null, createdAt: tx.now() };
  const { id } = found(
    await tx.db
      .insert(notices)
      .values({ ...fresh, profileId, senderId })
      .onConflictDoUpdate({
        target: [notices.requirementId, notices.profileId, notices.senderId, notices.kind],
        set: fresh,
      })
      .returning({ id: notices.id }),
  );
  await announce(tx, [{ profileId, noticeId: id, count: 1 }]);
}

/**
 * Notifies, in one statement, all who have made `choice` and have not had the same notice before.
 * Each row of `audience` holds a member's id, the sender's id and the subject.
 */
export async function notifyOnce(tx: Context, choice: NoticeChoice, audience: SQL): Promise<void> {
  // Jobs that overlap insert in the same order, so they cannot deadlock.
  const { rows } = await tx.db.execute<Arrival>(sql`
    with added as (
      insert into ${notices} (profile_id, sender_id, subject, created_at)
      select audience.*, ${tx.now().toISOString()}::timestamptz
      from (${audience}) as audience (profile_id, sender_id, subject)
      where ${hasChosen(sql`audience.profile_id`, choice)}
      order by profile_id, subject
      on conflict do nothing
      returning id, profile_id
    )
    select profile_id as "profileId", min(id::text) as "noticeId", count(*)::int as count
    from added group by profile_id`);
  await announce(tx, rows);
}
