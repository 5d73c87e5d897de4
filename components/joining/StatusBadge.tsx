import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { VerificationStatus } from '@/domain/member';

const TONES = { pending: 'warning', approved: 'green', rejected: 'danger' } as const;

export function StatusBadge({ status }: { status: VerificationStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`joining.status.${status}`)} tone={TONES[status]} />;
}
