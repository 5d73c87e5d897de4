import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Company } from '@/domain/member';

import { useBlocking } from './useBlocking';

export function UnblockButton({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { setBlocked, isSaving } = useBlocking(company);
  return (
    <Button
      label={t('chat.block.undo')}
      variant="tinted"
      compact
      needsConnection
      busy={isSaving}
      onPress={() => setBlocked(false)}
    />
  );
}
