import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { centred, Column, Skeleton } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';

const WIDTHS = ['62%', '48%', '72%', '40%'] as const;

export function BubblesSkeleton() {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.page, centred('form')]}
    >
      {WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={52}
          radius={RADIUS.feature}
          style={index % 2 === 1 && styles.own}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end', padding: SPACE.gutter, overflow: 'hidden' },
  own: { alignSelf: 'flex-end' },
});
