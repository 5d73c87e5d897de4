import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Icon, Row, Text, type IconName } from '@/components/ui';
import { SPACE, type ColourName, type Tone } from '@/constants/theme';
import { faultyFields, publishSchema, type Listing, type ListingStatus } from '@/domain/listing';
import { useFormat } from '@/hooks/useFormat';
import { useVocabulary } from '@/hooks/useVocabulary';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  draft: 'neutral',
  active: 'green',
  paused: 'warning',
  sold: 'brand',
};
const PAUSE_COLOURS = { seller: 'secondary', lapse: 'warning', moderation: 'danger' } as const;

export function StatusBadge({ status }: { status: ListingStatus }) {
  const { term } = useVocabulary();
  return (
    <Badge label={term('listingStatus', status)} tone={STATUS_TONES[status]} style={styles.badge} />
  );
}

/** Why a listing is paused, or what a draft still lacks. */
export function StatusNote({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, pausedReason } = listing;
  const lacking = useMemo(
    () => (listing.status === 'draft' ? faultyFields(publishSchema, listing) : []),
    [listing],
  );
  const note = (icon: IconName, colour: ColourName, words: string) => (
    <Row gap={SPACE.tight} align="flex-start" style={styles.note}>
      <Icon name={icon} size={16} colour={colour} />
      <Text variant="caption" weight="medium" colour={colour} style={styles.words}>
        {words}
      </Text>
    </Row>
  );

  if (pausedReason)
    return note('pause-circle', PAUSE_COLOURS[pausedReason], t(`stock.state.${pausedReason}`));
  if (status !== 'draft') return null;
  if (lacking.length === 0) return note('checkmark-circle', 'green', t('stock.state.ready'));
  const fields = format.list(lacking.map((field) => t(`stone.fields.${field}`)));
  return note('alert-circle', 'orange', t('stock.state.needs', { fields }));
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
  note: { marginTop: 2 },
  words: { flex: 1 },
});
