import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStone } from '@/components/detail/useStone';
import { RemoveButton } from '@/components/photos/RemoveButton';
import { StonePhoto } from '@/components/stone/StonePhoto';
import { Button, Skeleton, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useStoneText } from '@/hooks/useStoneText';
import { useAppDispatch } from '@/hooks/useStore';
import { removedFromCompare, type ComparedStone } from '@/store/compare';

// The heads are pinned, so a large picture would leave a low window no room for the rows.
const SHARE_OF_HEIGHT = 0.24;
const LEAST_WIDTH = 110;

/** The picture and name over a column. It is also what fetches that column's stone. */
export function ColumnHead({ compared }: { compared: ComparedStone }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = useStoneText();
  const { currentData: stone, isGone, isFetching, refetch } = useStone(compared.id);
  const maxWidth = Math.max(LEAST_WIDTH, useWindowDimensions().height * SHARE_OF_HEIGHT);
  const name = text.title(stone ?? compared);
  const unanswered = !stone && !isGone;
  return (
    <View style={[styles.head, { maxWidth }]}>
      <Touchable role="link" onPress={() => router.push(`/stone/${compared.id}`)}>
        <StonePhoto
          fileUrl={stone?.photos[0] ?? compared.cover}
          style={[styles.photo, isGone && styles.faded]}
        />
        <Text variant="caption" weight="semibold">
          {name}
        </Text>
        {stone && (
          <Text variant="label" weight="bold" colour="brand">
            {text.price(stone)}
          </Text>
        )}
        {isGone && (
          <Text variant="caption" weight="semibold" colour="danger">
            {t('common.gone')}
          </Text>
        )}
      </Touchable>
      {unanswered && isFetching && <Skeleton width="60%" style={styles.pending} />}
      {unanswered && !isFetching && (
        <Button compact variant="plain" label={t('common.retry')} onPress={refetch} />
      )}
      <RemoveButton
        name={name}
        onPress={() => dispatch(removedFromCompare(compared.id))}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { padding: SPACE.small },
  photo: { aspectRatio: 1.15, marginBottom: 6, borderRadius: RADIUS.card },
  faded: { opacity: 0.4 },
  pending: { marginTop: SPACE.tight },
  remove: { top: 2, right: 2 },
});
