import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MessageSellerButton } from '@/components/chat/MessageSellerButton';
import { useCompareToggle } from '@/components/compare/useCompareToggle';
import { Button, Row, type IconName } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useIsWide } from '@/hooks/useTheme';

const ROOM_FOR_ICONS = 370;

/** The two buttons pinned under a stone. */
export function StoneActions({ stone, isOwn }: { stone: Listing; isOwn: boolean }) {
  const { t } = useTranslation();
  const { compared, toggle } = useCompareToggle(stone);
  const { width, fontScale } = useWindowDimensions();
  const icon = (name: IconName) => (width / fontScale >= ROOM_FOR_ICONS ? name : undefined);
  return (
    <Row gap={SPACE.between} align="flex-start" style={useIsWide() && styles.underFacts}>
      {!isOwn && (
        <Button
          variant={compared ? 'tinted' : 'outlined'}
          icon={icon(compared ? 'checkmark-circle' : 'git-compare-outline')}
          label={t(compared ? 'stone.compare.comparing' : 'stone.compare.title')}
          onPress={toggle}
          style={styles.second}
        />
      )}
      {isOwn && stone.status !== 'draft' && (
        <Button
          variant="outlined"
          icon={icon('stats-chart-outline')}
          label={t('stock.analytics')}
          onPress={() => router.push(`/seller/analytics/${stone.id}`)}
          style={styles.second}
        />
      )}
      <View style={styles.main}>
        {isOwn ? (
          <Button
            icon={icon('create-outline')}
            label={t('stock.edit')}
            onPress={() => router.push(`/seller/edit/${stone.id}`)}
          />
        ) : (
          <MessageSellerButton listingId={stone.id} icon={icon('chatbubble')} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  underFacts: { width: '50%', alignSelf: 'flex-end', paddingLeft: SPACE.gutter },
  second: { minWidth: '37%' },
  main: { flex: 1 },
});
