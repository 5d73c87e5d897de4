import { useTranslation } from 'react-i18next';

import type { Submission } from '@/domain/verification';
import { useFormat } from '@/hooks/useFormat';

import { Step } from './Step';

/** The reviewer's part in either application. */
export function ReviewStep({ approved, latest }: { approved: boolean; latest?: Submission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const beforeApproval = latest?.status === 'pending' ? 'waiting' : 'ahead';
  const state = approved ? 'done' : beforeApproval;
  return (
    <Step
      state={state}
      icon="shield-checkmark-outline"
      title={t(`joining.review.${state}.title`)}
      detail={
        approved && latest?.decidedAt
          ? format.date(latest.decidedAt)
          : t(`joining.review.${state}.detail`)
      }
    />
  );
}
