import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconCircle, Row, Text, type IconName } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { PickedPhoto } from '@/utils/photos';

import { usePhotoSources } from './usePhotoSources';

interface SourceProps {
  /** The most photos that may be added at once. */
  limit: number;
  onPicked(photos: PickedPhoto[]): void;
  /** In place of the system's camera. */
  onCamera?(): void;
}

export function PhotoSourceButtons({ limit, onPicked, onCamera }: SourceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fromCamera, fromGallery } = usePhotoSources(limit, onPicked);
  const look = { compact: true, variant: 'tinted', style: styles.source } as const;
  return (
    <Row gap={SPACE.between} style={styles.sources}>
      <Button
        icon="camera-outline"
        label={t('stone.photos.camera')}
        onPress={onCamera ?? fromCamera}
        {...look}
      />
      <Button
        icon="images-outline"
        label={t('stone.photos.gallery')}
        onPress={fromGallery}
        {...look}
      />
    </Row>
  );
}

interface PhotoDropBoxProps extends SourceProps {
  title: string;
  help: string;
  icon?: IconName;
  /** Reddens the edge. The `Field` around it words the fault. */
  faulty?: boolean;
}

/** The dashed box that stands where photos will be. */
export function PhotoDropBox({
  title,
  help,
  icon = 'camera',
  faulty,
  ...sources
}: PhotoDropBoxProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={[styles.box, faulty && styles.faulty]}>
      <IconCircle name={icon} size={56} />
      <Text variant="row" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="small" colour="secondary" align="center" style={styles.help}>
        {help}
      </Text>
      <PhotoSourceButtons {...sources} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 20,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.border,
    borderRadius: RADIUS.feature,
    backgroundColor: colours.card,
  },
  faulty: { borderColor: colours.danger },
  title: { marginTop: SPACE.small },
  help: { marginTop: 2, marginBottom: SPACE.gutter },
  sources: { width: '100%', maxWidth: 340 },
  source: { flex: 1 },
}));
