import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { PickedPhoto } from '@/utils/photos';
import { toast } from '@/utils/toast';

interface DocumentCameraProps {
  onTaken(photo: PickedPhoto): void;
  onUnavailable(): void;
  onClose(): void;
}

export function DocumentCamera({ onTaken, onUnavailable, onClose }: DocumentCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);

  async function take() {
    setReady(false);
    const photo = await camera.current?.takePictureAsync().catch(() => null);
    if (photo) return onTaken(photo);
    setReady(true);
    toast(t('common.failure.unexpected'), 'error');
  }

  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={t('joining.camera.title')}
      onClose={onClose}
      footer={
        <Button icon="camera" label={t('joining.camera.take')} busy={!isReady} onPress={take} />
      }
    >
      <View style={styles.finder}>
        <CameraView
          ref={camera}
          facing="back"
          onCameraReady={() => setReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.guide} />
      </View>
      <Text variant="small" colour="secondary" align="center" style={styles.help}>
        {t('joining.camera.help')}
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles((colours) => ({
  finder: {
    flex: 1,
    margin: SPACE.gutter,
    borderRadius: RADIUS.feature,
    backgroundColor: colours.lightbox,
    overflow: 'hidden',
  },
  guide: {
    flex: 1,
    margin: SPACE.section,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.onFill,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  help: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.gutter },
}));
