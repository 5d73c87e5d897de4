import { and, desc, eq } from 'drizzle-orm';

import type { Language } from '@/domain/language';
import { isSameIdentity } from '@/domain/profile';
import type { Application, SubmissionKind } from '@/domain/verification';
import { profiles } from '@/server/features/members/tables';
import { attachUploads, detachUploads } from '@/server/features/uploads/storage';
import type { Context } from '@/server/platform/context';
import { transaction } from '@/server/platform/database';
import { found, Refusal } from '@/server/platform/refusal';

import { verificationDocs as docs, type SubmissionRow } from './tables';

type Claim = Pick<
  SubmissionRow,
  'profileId' | 'kind' | 'companyName' | 'country' | 'fileUrl' | 'reference' | 'language'
> & { earlierReason?: string | null };

/** Whatever touches a member's submissions takes this lock first, and so takes its turn. */
export async function lockProfile(tx: Context, id: string) {
  return found(await tx.db.select().from(profiles).where(eq(profiles.id, id)).for('no key update'));
}

/** Newest first. */
export const submissionsOf = (tx: Context, profileId: string) =>
  tx.db.select().from(docs).where(eq(docs.profileId, profileId)).orderBy(desc(docs.submittedAt));

export const waitingAmong = (submissions: SubmissionRow[], kind: SubmissionKind) =>
  submissions.find((one) => one.kind === kind && one.status === 'pending');

async function discard(tx: Context, { id, profileId, fileUrl }: SubmissionRow): Promise<void> {
  await tx.db.delete(docs).where(eq(docs.id, id));
  const others = await submissionsOf(tx, profileId);
  if (fileUrl && !others.some((one) => one.fileUrl === fileUrl)) await detachUploads(tx, [fileUrl]);
}

/**
 * Puts a claim in the queue. One that corrects a waiting claim keeps its place but not its id, so
 * that no reviewer can approve what they have not seen.
 */
export async function fileClaim(tx: Context, claim: Claim): Promise<SubmissionRow> {
  const { profileId, kind, fileUrl, reference } = claim;
  const earlier = await submissionsOf(tx, profileId);
  const waiting = waitingAmong(earlier, kind);
  if (waiting) {
    const samePapers = waiting.fileUrl === fileUrl && waiting.reference === reference;
    if (samePapers && isSameIdentity(waiting, claim)) return waiting;
    await discard(tx, waiting);
  }
  await attachUploads(tx, {
    ownerId: profileId,
    purpose: 'verification',
    fileUrls: fileUrl ? [fileUrl] : [],
    field: 'fileUrl',
  });
  const lastReason = waiting?.earlierReason ?? earlier.find((one) => one.kind === kind)?.reason;
  const row = {
    ...claim,
    earlierReason: claim.earlierReason ?? lastReason,
    submittedAt: waiting?.submittedAt ?? tx.now(),
  };
  return found(await tx.db.insert(docs).values(row).returning());
}

export function submitApplication(
  ctx: Context,
  profileId: string,
  { kind, fileUrl, reference = null, specialties, markets }: Application,
  language: Language,
): Promise<SubmissionRow> {
  return transaction(ctx, async (tx) => {
    const profile = await lockProfile(tx, profileId);
    const { companyName, country, verificationStatus, sellerStatus } = profile;
    if (kind === 'seller' && verificationStatus !== 'approved')
      throw new Refusal(403, 'refusals.verification_required');
    if ((kind === 'seller' ? sellerStatus : verificationStatus) === 'approved')
      throw new Refusal(409, 'joining.refusals.already_approved');

    await tx.db
      .update(profiles)
      .set(
        kind === 'seller'
          ? { sellerStatus: 'pending', specialties, markets }
          : { verificationStatus: 'pending', rejectionReason: null },
      )
      .where(eq(profiles.id, profileId));
    return fileClaim(tx, {
      ...{ profileId, kind, companyName, country, fileUrl, reference, language },
      earlierReason: profile.rejectionReason,
    });
  });
}

/** Takes back a new name or country that is still waiting. */
export function withdrawChange(ctx: Context, profileId: string, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await lockProfile(tx, profileId);
    const own = and(eq(docs.id, id), eq(docs.profileId, profileId), eq(docs.kind, 'change'));
    const change = found(await tx.db.select().from(docs).where(own));
    if (change.status !== 'pending') throw new Refusal(409, 'review.refusals.already_decided');
    await discard(tx, change);
  });
}
