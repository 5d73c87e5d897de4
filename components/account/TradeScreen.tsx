import { useTranslation } from 'react-i18next';

import { MarketsField, SpecialtiesField } from '@/components/joining/ProfileFields';
import { Card } from '@/components/ui';

import { ProfileEditor } from './ProfileEditor';

export function TradeScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor title={t('account.trade.title')}>
      {(form) => (
        <>
          <Card>
            <SpecialtiesField {...form.field('specialties')} />
          </Card>
          <Card>
            <MarketsField {...form.field('markets')} />
          </Card>
        </>
      )}
    </ProfileEditor>
  );
}
