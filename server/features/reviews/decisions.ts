import { eq } from 'drizzle-orm';

import type { Decision } from '@/domain/verification';
import { accessChanged } from '@/server/features/members/sessions';
import { profiles, users } from '@/server/features/members/tables';
import { notify } from '@/server/features/notifications/notify';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { defineQueue } from '@/server/platform/jobs';
import { found, Refusal } from '@/server/platform/refusal';
import { word } from '@/server/platform/wording';

import { lockProfile } from './submissions';
import { verificationDocs as docs, type SubmissionRow } from './tables';

const decisionMade = defineQueue<{ id: string }>('mail-decision');

/** What a decided submission changes in its member's profile, if anything. */
function effectOf({ kind, status, reason, companyName, country }: SubmissionRow) {
  if (kind === 'business') return { verificationStatus: status, rejectionReason: reason };
  if (kind === 'seller') return { sellerStatus: status };
  return status === 'approved' ? { companyName, country } : null;
}

export function decide(
  ctx: Context,
  reviewerId: string,
  id: string,
  { decision, reason }: Decision,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const read = async () => found(await tx.db.select().from(docs).where(eq(docs.id, id)));
    const { profileId } = await read();
    if (profileId === reviewerId) throw new Refusal(403, 'review.refusals.own_submission');
    await lockProfile(tx, profileId);
    const submission = await read();
    if (submission.status !== 'pending') throw new Refusal(409, 'review.refusals.already_decided');

    const outcome = {
      status: decision,
      reason: decision === 'rejected' ? (reason ?? null) : null,
      decidedBy: reviewerId,
      decidedAt: tx.now(),
    };
    await tx.db.update(docs).set(outcome).where(eq(docs.id, id));
    const effect = effectOf({ ...submission, ...outcome });
    if (effect) await tx.db.update(profiles).set(effect).where(eq(profiles.id, profileId));

    await notify(tx, profileId, { kind: 'review', verification: submission.kind, decision });
    await accessChanged.send(tx, { memberId: profileId });
    await decisionMade.add(tx, { id });
  });
}

/** An applicant has no reason to keep the app open, so the decision also goes by mail. */
export const decisionMailer = decisionMade.worker(async (ctx, { id }) => {
  const [row] = await ctx.db
    .select({ submission: docs, to: users.email })
    .from(docs)
    .innerJoin(users, eq(users.id, docs.profileId))
    .where(eq(docs.id, id));
  if (!row || row.submission.status === 'pending') return;
  const { kind, status, language, companyName, reason } = row.submission;
  const subject = word(language, `review.mail.${kind}.${status}`);
  const { publicUrl: url, supportEmail: support } = ctx.settings;
  const params = { subject, companyName, reason: reason ?? '', url, support };
  await ctx.mailer.send({
    to: row.to,
    subject,
    text: word(language, `review.mail.text.${status}`, params),
  });
});
