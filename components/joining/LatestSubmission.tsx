import type { ReactNode } from 'react';

import { useSubmissionsQuery } from '@/api/endpoints/verifications';
import { QueryView, RowsSkeleton } from '@/components/ui';
import type { Submission, SubmissionKind } from '@/domain/verification';

/** Loads the member's newest submission of one kind, if they have made any. */
export function LatestSubmission({
  kind,
  children,
}: {
  kind: SubmissionKind;
  children(latest: Submission | undefined): ReactNode;
}) {
  return (
    <QueryView query={useSubmissionsQuery()} skeleton={<RowsSkeleton rows={2} />}>
      {({ items }) => children(items.find((submission) => submission.kind === kind))}
    </QueryView>
  );
}
