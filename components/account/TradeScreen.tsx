import { useTranslation } from 'react-i18next';

import { TradeCards } from '@/components/joining/TradeCards';

import { ProfileEditor } from './ProfileEditor';

export function TradeScreen() {
  const { t } = useTranslation();
  return (
    <ProfileEditor title={t('account.trade.title')}>
      {({ field }) => <TradeCards specialties={field('specialties')} markets={field('markets')} />}
    </ProfileEditor>
  );
}
