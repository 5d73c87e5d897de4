import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { criteriaOf } from '@/domain/search/criteria';

import type { FilterControl } from './control';

/** Draws nothing while there is nothing to clear. */
export function ClearAllButton({ filters, onChange }: Omit<FilterControl, 'counts'>) {
  const { t } = useTranslation();
  if (criteriaOf(filters).length === 0) return null;
  return (
    <Button
      compact
      variant="plain"
      label={t('discover.filters.clearAll')}
      onPress={() => onChange({})}
    />
  );
}
