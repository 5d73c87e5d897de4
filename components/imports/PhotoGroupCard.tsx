import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { dotted, useStoneText } from '@/hooks/useStoneText';
import { themedStyles } from '@/hooks/useTheme';

import { filesToSend, type PhotoBatch, type PhotoGroup } from './usePhotoBatch';

const TONES = {
  skipped: 'neutral',
  sending: 'brand',
  attached: 'green',
  failed: 'danger',
} as const;

interface PhotoGroupCardProps {
  group: PhotoGroup;
  mode: PhotoBatch['mode'];
}

/** A stone beside the photos that are named for it, so that a wrong name is seen at a glance. */
export const PhotoGroupCard = memo(function PhotoGroupCard({ group, mode }: PhotoGroupCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useStoneText();
  const { listing, files, fault } = group;
  const [cover, ...others] = files.slice(0, LIMITS.listingPhotos);
  const isSkipped = mode === 'skip' && listing.photos.length > 0;
  const state = isSkipped ? 'skipped' : group.state;
  const isOverLimit = !isSkipped && filesToSend(group, mode).length < files.length;

  return (
    <Card style={styles.card}>
      <Row gap={SPACE.between} align="flex-start">
        <Image
          source={cover?.uri}
          accessibilityLabel={cover?.name}
          style={[styles.cover, isSkipped && styles.skipped]}
        />
        <View style={styles.words}>
          <Row spread wrap>
            <Text variant="caption" weight="semibold" colour="brand">
              {listing.stockNumber}
            </Text>
            {state !== 'waiting' && (
              <Badge tone={TONES[state]} label={t(`imports.photos.states.${state}`)} />
            )}
          </Row>
          <Text weight="semibold">{text.title(listing)}</Text>
          <Text variant="caption" colour="secondary">
            {dotted(text.look(listing), t('imports.photos.count', { count: files.length }))}
          </Text>
          <Row wrap gap={6} style={isSkipped && styles.skipped}>
            {others.map(({ uri, name }) => (
              <Image key={uri} source={uri} accessibilityLabel={name} style={styles.other} />
            ))}
          </Row>
        </View>
      </Row>
      {isOverLimit && (
        <Text variant="caption" colour="warning">
          {t('imports.photos.overLimit', { max: LIMITS.listingPhotos })}
        </Text>
      )}
      {!!fault && (
        <Text variant="caption" colour="danger">
          {fault}
        </Text>
      )}
    </Card>
  );
});

const useStyles = themedStyles((colours) => ({
  card: { gap: SPACE.small, padding: SPACE.between },
  cover: { width: 80, height: 80, borderRadius: RADIUS.input, backgroundColor: colours.inset },
  other: {
    width: 36,
    height: 36,
    marginTop: 6,
    borderRadius: RADIUS.badge,
    backgroundColor: colours.inset,
  },
  words: { flex: 1 },
  skipped: { opacity: 0.45 },
}));
