import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { PickedPhoto } from '@/utils/photos';

import { DropBox, type DropBoxProps } from './DropBox';
import { useFileDrop } from './useFileDrop';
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
  const { fromCamera, fromGallery } = usePhotoSources(limit, onPicked);
  const look = { compact: true, variant: 'tinted', style: styles.source } as const;
  return (
    <Row wrap gap={SPACE.between} style={styles.sources}>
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

export function PhotoDropBox({ limit, onPicked, onCamera, ...box }: DropBoxProps & SourceProps) {
  const { target, isOver } = useFileDrop(usePhotoSources(limit, onPicked).fromFiles);
  return (
    <DropBox ref={target} active={isOver} {...box}>
      <PhotoSourceButtons {...{ limit, onPicked, onCamera }} />
    </DropBox>
  );
}

const styles = StyleSheet.create({
  sources: { width: '100%', maxWidth: 340, rowGap: SPACE.small },
  source: { flexGrow: 1 },
});
