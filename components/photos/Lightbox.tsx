import { useEffect, useEffectEvent, useState, type WheelEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, Platform, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, RemoteImage, Row, Text, type IconName } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useColours } from '@/hooks/useTheme';

import { useZoom } from './useZoom';

const BUTTON_ZOOM = 2;
const WHEEL_ZOOM_PER_PIXEL = 0.003;
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export interface LightboxProps {
  fileUrls: readonly string[];
  /** The picture to open at. */
  index: number;
  /** Says what the pictures show, for screen readers. */
  label: string;
  onClose(): void;
}

/** Uploads on the whole screen, to pinch, double tap, drag and swipe through. */
export function Lightbox({ fileUrls, index, label, onClose }: LightboxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(index);
  const total = fileUrls.length;
  const fileUrl = fileUrls[shown];
  const turn = (step: number) => setShown((current) => (current + step + total) % total);
  const turnByKey = useEffectEvent(({ key }: KeyboardEvent) => turn(ARROW_STEPS[key] ?? 0));

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.addEventListener('keydown', turnByKey);
    return () => document.removeEventListener('keydown', turnByKey);
  }, []);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.stage}>
        <View style={[styles.bar, { top: insets.top, right: insets.right }]}>
          <Control icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {!!fileUrl && <ZoomedPicture key={shown} fileUrl={fileUrl} label={label} onSwipe={turn} />}
        {total > 1 && (
          <Row gap={0} style={[styles.bar, { bottom: insets.bottom, left: insets.left }]}>
            <Control
              icon="chevron-back"
              label={t('stone.zoom.previous')}
              onPress={() => turn(-1)}
            />
            <Text variant="label" colour="onFill" aria-live="polite">
              {t('stone.position', { position: shown + 1, total })}
            </Text>
            <Control icon="chevron-forward" label={t('stone.zoom.next')} onPress={() => turn(1)} />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ZoomedPictureProps {
  fileUrl: string;
  label: string;
  onSwipe(step: number): void;
}

function ZoomedPicture({ fileUrl, label, onSwipe }: ZoomedPictureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = useColours();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [loaded, setLoaded] = useState<{ width: number; height: number }>();
  const [failed, setFailed] = useState(false);
  const natural = loaded ?? { width, height };
  const fit = Math.min(width / natural.width, height / natural.height);
  const zoom = useZoom({
    frame: { width, height },
    picture: { width: natural.width * fit, height: natural.height * fit },
    onSwipe,
  });
  const onWheel = ({ deltaY, clientX, clientY }: WheelEvent) =>
    zoom.zoomAround(Math.exp(-deltaY * WHEEL_ZOOM_PER_PIXEL), clientX, clientY);

  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.frame} {...(Platform.OS === 'web' && { onWheel })}>
          {failed && <Text colour="onFill">{t('common.failure.title')}</Text>}
          {!loaded && !failed && (
            <ActivityIndicator color={onFill} aria-label={t('common.loading')} />
          )}
          <Animated.View style={[styles.picture, zoom.style]}>
            <RemoteImage
              fileUrl={fileUrl}
              label={label}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setLoaded(source)}
              onError={() => setFailed(true)}
              style={styles.picture}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap={0} style={[styles.bar, { bottom: insets.bottom, right: insets.right }]}>
        <Control
          icon="remove"
          label={t('stone.zoom.out')}
          onPress={() => zoom.zoomBy(1 / BUTTON_ZOOM)}
        />
        <Control icon="add" label={t('stone.zoom.in')} onPress={() => zoom.zoomBy(BUTTON_ZOOM)} />
      </Row>
    </>
  );
}

function Control(button: { icon: IconName; label: string; onPress(): void }) {
  return <IconButton colour="onFill" size={22} {...button} />;
}

const useStyles = themedStyles((colours) => ({
  stage: { flex: 1, backgroundColor: colours.lightbox },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  bar: {
    position: 'absolute',
    zIndex: 1,
    margin: SPACE.gutter,
    borderRadius: RADIUS.round,
    backgroundColor: colours.neutralFill,
  },
}));
