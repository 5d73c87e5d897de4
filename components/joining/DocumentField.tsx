import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoDropBox } from '@/components/photos/PhotoDropBox';
import { usePhotoSources } from '@/components/photos/usePhotoSources';
import { Banner, Button, Field, Icon, IconButton, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { PickedPhoto } from '@/utils/photos';

import { DocumentCamera } from './DocumentCamera';
import { useDocumentUpload } from './useDocumentUpload';

interface DocumentFieldProps {
  title: string;
  help: string;
  /** The upload's `fileUrl`, or blank until there is one. */
  value: string;
  error?: string;
  onChange(fileUrl: string): void;
}

export function DocumentField({ title, help, value, error, onChange }: DocumentFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { upload, send, remove } = useDocumentUpload(onChange);
  const [camera, setCamera] = useState<'closed' | 'open' | 'unavailable'>('closed');
  const { fromGallery } = usePhotoSources(1, receive);

  function receive([photo]: PickedPhoto[]) {
    setCamera('closed');
    if (photo) void send(photo);
  }

  async function openCamera() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCamera(granted ? 'open' : 'unavailable');
    if (!granted) fromGallery();
  }

  if (!upload) {
    return (
      <Field hideLabel label={title} error={error}>
        {camera === 'unavailable' && (
          <Banner tone="warning" message={t('joining.camera.unavailable')} />
        )}
        <PhotoDropBox
          icon="document-text"
          limit={1}
          faulty={!!error}
          onCamera={openCamera}
          onPicked={receive}
          {...{ title, help }}
        />
        {camera === 'open' && (
          <DocumentCamera
            onTaken={(photo) => receive([photo])}
            onUnavailable={() => setCamera('unavailable')}
            onClose={() => setCamera('closed')}
          />
        )}
      </Field>
    );
  }

  const progress = upload.failure
    ? t('joining.document.failed')
    : t('joining.document.uploading', { percent: format.percent(upload.fraction) });
  return (
    <Field hideLabel label={title} error={error && (value ? error : t('joining.document.notYet'))}>
      <View style={styles.frame}>
        <Image
          source={upload.photo.uri}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel={title}
          style={styles.preview}
        />
        <Row style={styles.caption}>
          <Icon
            name={value ? 'checkmark-circle' : 'cloud-upload-outline'}
            colour={value ? 'green' : 'secondary'}
          />
          <Text variant="label" style={styles.status}>
            {value ? t('joining.document.ready') : progress}
          </Text>
          <IconButton
            icon="trash-outline"
            size={20}
            colour="danger"
            label={t('joining.document.remove')}
            onPress={remove}
          />
        </Row>
      </View>
      <Banner tone="danger" message={upload.failure}>
        <Button
          compact
          variant="plain"
          tone="danger"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => send(upload.photo)}
          style={styles.retry}
        />
      </Banner>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.feature,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  preview: { height: 220, backgroundColor: colours.inset },
  caption: { paddingLeft: SPACE.between, paddingRight: SPACE.tight },
  status: { flex: 1 },
  retry: { alignSelf: 'flex-start' },
}));
