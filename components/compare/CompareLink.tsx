import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';

/** The way to Compare, with how many stones it holds. */
export function CompareLink({ raised }: { raised?: boolean }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="git-compare-outline"
      label={t('stone.compare.open')}
      count={useAppSelector(({ compare }) => compare.stones.length)}
      colour={raised ? 'brand' : 'text'}
      raised={raised}
      onPress={() => router.navigate('/compare')}
    />
  );
}
