import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { StonePhoto } from '@/components/stone/StonePhoto';
import { Icon, IconButton, RemoteImage, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { themedStyles } from '@/hooks/useTheme';

import { picturesOf } from './pictures';

const THUMBNAIL = 52;
const DRAG_SLOP = 10;

// An upward drag on the picture belongs to the page.
function onlySideways(pan: CarouselPanGesture) {
  pan.activeOffsetX([-DRAG_SLOP, DRAG_SLOP]);
  pan.config.touchAction = 'pan-y';
}

interface GalleryProps {
  stone: Listing;
  width: number;
  height: number;
  /** With rounded corners inside the page's gutter, rather than from edge to edge. */
  inset?: boolean;
  onZoom(index: number): void;
}

export function Gallery({ stone, width, height, inset, onZoom }: GalleryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  const pictures = picturesOf(stone);
  const frame = [{ width, height }, styles.frame, inset && styles.rounded];
  // A gesture takes new callbacks a frame late, so the tap cannot rely on `shown`.
  const inView = useSharedValue(0);
  const tap = Gesture.Tap()
    .maxDistance(DRAG_SLOP)
    .runOnJS(true)
    .onStart(() => onZoom(inView.get()));

  function follow(progress: number) {
    const index = Math.min(Math.max(Math.round(progress), 0), pictures.length - 1);
    inView.set(index);
    setShown(index);
  }

  // In a browser, Carousel 5.2 does not leave its first slide when the move is animated.
  const show = (index: number) => carousel.current?.scrollTo({ index, animated: false });

  if (pictures.length === 0) return <StonePhoto fileUrl={null} style={frame} />;
  return (
    <View>
      <View style={frame}>
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View collapsable={false}>
            <Carousel
              ref={carousel}
              data={pictures}
              loop={false}
              snapMode="nearest"
              renderWindowSize={2}
              scrollEnabled={pictures.length > 1}
              onConfigurePanGesture={onlySideways}
              // A flick that runs into the last slide never reports a snap.
              onProgressChange={follow}
              style={{ width, height }}
              renderItem={({ item }) =>
                item === stone.certImageUrl ? (
                  <RemoteImage fileUrl={item} contentFit="contain" style={styles.slide} />
                ) : (
                  <View style={styles.slide}>
                    {/* The card's copy is already on the device, and shows while the large one loads. */}
                    <RemoteImage fileUrl={item} size="card" style={styles.slide} />
                    <RemoteImage fileUrl={item} style={styles.slide} />
                  </View>
                )
              }
            />
          </View>
        </GestureDetector>
        <IconButton
          raised
          icon="expand-outline"
          size={20}
          colour="brand"
          label={t('stone.detail.enlarge')}
          onPress={() => onZoom(shown)}
          style={styles.enlarge}
        />
      </View>
      {pictures.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.thumbnails, !inset && styles.gutter]}
        >
          {pictures.map((fileUrl, index) => {
            const isCertificate = fileUrl === stone.certImageUrl;
            return (
              <Touchable
                key={index}
                role="radio"
                aria-checked={index === shown}
                aria-label={
                  isCertificate
                    ? t('stone.certificate.title')
                    : t('stone.detail.photo', { position: index + 1 })
                }
                onPress={() => show(index)}
                style={[styles.thumbnail, index === shown && styles.chosen]}
              >
                {isCertificate ? (
                  <View style={styles.document}>
                    <Icon name="document-text-outline" size={24} colour="brand" />
                  </View>
                ) : (
                  <StonePhoto fileUrl={fileUrl} size={THUMBNAIL} />
                )}
              </Touchable>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { overflow: 'hidden', backgroundColor: colours.inset },
  rounded: { borderRadius: RADIUS.feature },
  slide: { position: 'absolute', width: '100%', height: '100%' },
  enlarge: { position: 'absolute', right: SPACE.gutter, bottom: SPACE.between },
  thumbnails: { gap: 6, paddingTop: 10 },
  gutter: { paddingHorizontal: SPACE.gutter - 2 },
  thumbnail: { borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.input + 2 },
  chosen: { borderColor: colours.brand },
  document: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colours.brandTint,
  },
}));
