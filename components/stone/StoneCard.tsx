import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveButton } from '@/components/saved/SaveButton';
import { Badge, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useStoneText, type Stone } from '@/hooks/useStoneText';
import { themedStyles } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

import { StonePhoto } from './StonePhoto';

// In characters. Rupiah and dong run to billions, which a narrow card holds only in small type.
const LONG_PRICE = 13;

/** A card with nothing to press, as the editor previews it. */
export function StoneFace({ stone, gone }: { stone: Stone; gone?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useStoneText();
  const { term } = useVocabulary();
  const lot = text.lot(stone);
  const price = text.price(stone) ?? '';
  return (
    <View style={styles.card}>
      <View>
        <StonePhoto fileUrl={stone.photos[0]} style={[styles.photo, gone && styles.faded]} />
        <View style={styles.badges}>
          {stone.certLab && <Badge solid tone="green" label={term('certLab', stone.certLab)} />}
          {stone.labGrown && <Badge solid tone="orange" label={t('common.labGrown')} />}
        </View>
        {!!lot && <Badge solid label={lot} style={styles.lot} />}
      </View>
      <View style={styles.words}>
        <Text variant="label">{text.title(stone)}</Text>
        <Text variant="caption" colour="secondary">
          {text.look(stone)}
        </Text>
        <Text variant="caption" colour="secondary">
          {text.provenance(stone)}
        </Text>
        <Row spread align="baseline" gap={SPACE.tight} style={styles.prices}>
          {gone ? (
            <Text variant="label" colour="secondary">
              {t('common.gone')}
            </Text>
          ) : (
            <>
              <Text
                variant={price.length > LONG_PRICE ? 'caption' : 'row'}
                weight="bold"
                colour="brand"
                style={styles.price}
              >
                {price}
              </Text>
              <Text variant="caption" colour="secondary">
                {text.perCarat(stone)}
              </Text>
            </>
          )}
        </Row>
      </View>
    </View>
  );
}

/** The heart lies beside the link, not inside it, so that each is a control of its own. */
export const StoneCard = memo(function StoneCard({ listing }: { listing: Listing }) {
  const styles = useStyles();
  return (
    <View style={styles.link}>
      {listing.status === 'active' ? (
        <Touchable
          role="link"
          onPress={() => router.push(`/stone/${listing.id}`)}
          style={styles.link}
        >
          <StoneFace stone={listing} />
        </Touchable>
      ) : (
        <StoneFace gone stone={listing} />
      )}
      <SaveButton small listingId={listing.id} style={styles.heart} />
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  link: { flexGrow: 1, borderRadius: RADIUS.card },
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
    boxShadow: SHADOWS.card,
  },
  photo: {
    width: '100%',
    aspectRatio: 1.05,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  faded: { opacity: 0.4 },
  heart: { position: 'absolute', top: 2, right: 2 },
  badges: {
    position: 'absolute',
    top: SPACE.small,
    left: SPACE.small,
    right: TOUCH_TARGET,
    gap: SPACE.tight,
  },
  lot: { position: 'absolute', bottom: SPACE.small, left: SPACE.small, maxWidth: '94%' },
  price: { maxWidth: '100%' },
  words: { flexGrow: 1, gap: 1, padding: 10 },
  // The total keeps to the last line, level with its neighbours', even when the two do not fit on one.
  prices: { flexWrap: 'wrap-reverse', marginTop: 'auto', paddingTop: SPACE.tight },
}));
