import { useTranslation } from 'react-i18next';

import { useStonesInfiniteQuery } from '@/api/endpoints/search';
import { StoneGrid } from '@/components/stone/StoneGrid';
import { Screen } from '@/components/ui';

export function DiscoverScreen() {
  const { t } = useTranslation();
  return (
    <Screen plain title={t('common.tabs.discover')} width="full" scroll={false}>
      <StoneGrid query={useStonesInfiniteQuery({})} empty={null} />
    </Screen>
  );
}
