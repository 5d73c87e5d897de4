import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoveButton } from '@/components/photos/RemoveButton';
import { Badge, Icon, ProgressBar, RemoteImage, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { PhotoUploads } from './usePhotoUploads';

interface PhotoTileProps {
  /** A `fileUrl`, or the key of an upload. */
  picture: string;
  name: string;
  isCover?: boolean;
  uploads: PhotoUploads;
  onRemove(): void;
  onMakeCover?(): void;
}

export function PhotoTile({
  picture,
  name,
  isCover,
  uploads,
  onRemove,
  onMakeCover,
}: PhotoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = uploads.byKey[picture];
  return (
    <View>
      <View style={[styles.frame, !!upload?.failure && styles.faulty]}>
        {upload ? (
          <Image source={upload.photo.uri} accessibilityLabel={name} style={styles.picture} />
        ) : (
          <RemoteImage fileUrl={picture} size="card" label={name} style={styles.picture} />
        )}
        {onMakeCover && !isCover && (
          <Touchable
            aria-label={t('stock.photos.makeCover', { name })}
            onPress={onMakeCover}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isCover && (
          <Badge solid tone="brand" label={t('stock.photos.cover')} style={styles.cover} />
        )}
        {upload && !upload.fileUrl && !upload.failure && (
          <View style={styles.veil}>
            <ProgressBar fraction={upload.progress} label={t('stock.photos.uploading', { name })} />
          </View>
        )}
        {!!upload?.failure && (
          <Touchable
            aria-label={t('stock.photos.retryNamed', { name })}
            onPress={() => uploads.retry(picture)}
            style={styles.veil}
          >
            <Icon name="refresh" size={26} colour="onFill" />
            <Badge solid tone="danger" label={t('stock.photos.retry')} style={styles.retry} />
          </Touchable>
        )}
      </View>
      <RemoveButton name={name} onPress={onRemove} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.card,
    backgroundColor: colours.inset,
  },
  faulty: { borderColor: colours.danger },
  picture: { flex: 1 },
  cover: { position: 'absolute', left: 6, bottom: 6 },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.between,
    backgroundColor: colours.scrim,
  },
  retry: { alignSelf: 'center' },
}));
