import type { NoticeSubject } from '@/domain/notice';
import type { Context } from '@/server/platform/context';

import { notices } from './tables';

/** Puts a notice on a member's list. Call it inside the transaction that gives cause for it. */
export async function notify(
  tx: Pick<Context, 'db' | 'now'>,
  profileId: string,
  subject: NoticeSubject,
): Promise<void> {
  await tx.db.insert(notices).values({ profileId, subject, createdAt: tx.now() });
}
