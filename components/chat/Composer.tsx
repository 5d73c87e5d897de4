import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePhotoSources } from '@/components/photos/usePhotoSources';
import { Banner, centred, Column, Icon, IconButton, Row, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { MessageInput } from './MessageInput';
import { useComposer } from './useComposer';

const PHOTOS_AT_ONCE = 10;

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, setText, photoUris, addPhotos, removePhoto, canSend, send, fault } =
    useComposer(threadId);
  const room = PHOTOS_AT_ONCE - photoUris.length;
  const { fromCamera, fromGallery } = usePhotoSources(room, addPhotos);
  const source = { colour: 'brand', disabled: room <= 0 } as const;

  return (
    <Column gap={SPACE.small} style={[styles.frame, centred('form')]}>
      <Banner tone="danger" message={fault} />
      {photoUris.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rail}
        >
          {photoUris.map((uri, index) => (
            <Touchable
              key={uri}
              aria-label={t('common.remove', {
                name: t('chat.composer.photo', { number: index + 1 }),
              })}
              onPress={() => removePhoto(uri)}
            >
              <Image source={uri} accessibilityLabel="" style={styles.tile} />
              <View style={styles.cross}>
                <Icon name="close" size={14} colour="onFill" />
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <Row gap={SPACE.tight} align="flex-end">
        <IconButton
          icon="images-outline"
          label={t('chat.composer.attach')}
          onPress={fromGallery}
          {...source}
        />
        <MessageInput value={text} onChange={setText} onSubmit={send}>
          {!text && (
            <IconButton
              icon="camera-outline"
              label={t('stone.photos.camera')}
              onPress={fromCamera}
              {...source}
            />
          )}
        </MessageInput>
        <IconButton
          icon="arrow-up"
          label={t('chat.composer.send')}
          colour={canSend ? 'onFill' : 'secondary'}
          disabled={!canSend}
          onPress={send}
          style={[styles.send, canSend && styles.ready]}
        />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { padding: SPACE.small },
  rail: { gap: SPACE.small, padding: SPACE.tight },
  tile: { width: 72, height: 72, borderRadius: RADIUS.card, backgroundColor: colours.inset },
  cross: {
    position: 'absolute',
    top: SPACE.tight,
    right: SPACE.tight,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colours.neutralFill,
  },
  send: { marginHorizontal: SPACE.tight, backgroundColor: colours.inset },
  ready: { backgroundColor: colours.brandFill, boxShadow: SHADOWS.brand },
}));
