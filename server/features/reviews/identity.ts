import { eq } from 'drizzle-orm';

import type { Language } from '@/domain/language';
import type { Profile } from '@/domain/member';
import type { Identity } from '@/domain/profile';
import { profiles } from '@/server/features/members/tables';
import type { Context } from '@/server/platform/context';

import { fileClaim, submissionsOf, waitingAmong } from './submissions';

interface NewIdentity extends Identity {
  /** Without one, the reviewer is shown the document on file. */
  fileUrl?: string | null;
  language: Language;
}

/**
 * A verified member's new name or country waits for a reviewer, and the old one shows meanwhile.
 * Anyone else's takes effect at once, along with the application that they have waiting.
 */
export async function changeIdentity(
  tx: Context,
  { id: profileId, verificationStatus }: Pick<Profile, 'id' | 'verificationStatus'>,
  { companyName, country, fileUrl, language }: NewIdentity,
): Promise<void> {
  const earlier = await submissionsOf(tx, profileId);
  const claim = { profileId, companyName, country, language };

  // A revoked approval can be given back without a new document, so it still counts.
  const wasVerified = earlier.some((one) => one.kind === 'business' && one.status === 'approved');
  if (verificationStatus === 'approved' || wasVerified) {
    const onFile = earlier.find(({ kind, status }) => kind !== 'seller' && status !== 'rejected');
    const document = fileUrl || (onFile?.fileUrl ?? null);
    await fileClaim(tx, { ...claim, kind: 'change', fileUrl: document, reference: null });
    return;
  }

  await tx.db.update(profiles).set({ companyName, country }).where(eq(profiles.id, profileId));
  const waiting = waitingAmong(earlier, 'business');
  if (!waiting) return;
  const papers = { fileUrl: fileUrl || waiting.fileUrl, reference: waiting.reference };
  await fileClaim(tx, { ...claim, ...papers, kind: 'business' });
}
