import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StonePhoto } from '@/components/stone/StonePhoto';
import { Badge, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACE, type Tone } from '@/constants/theme';
import { isWithinBudget, stands } from '@/domain/finder/comparing';
import type { ResponseStatus } from '@/domain/finder/statuses';
import type { Offer, Requirement } from '@/domain/finder/types';
import type { Listing } from '@/domain/listing';
import { useFormat } from '@/hooks/useFormat';
import { dotted, useStoneText } from '@/hooks/useStoneText';
import { useVocabulary } from '@/hooks/useVocabulary';

import { Remark } from './RequirementFacts';

const STATUS_TONES: Record<ResponseStatus, Tone> = {
  sent: 'brand',
  accepted: 'green',
  declined: 'danger',
  withdrawn: 'neutral',
};

export function OfferBadge({ status }: { status: ResponseStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`finder.offer.status.${status}`)} />;
}

export function BudgetBadge({ within }: { within: boolean | null }) {
  const { t } = useTranslation();
  if (within === null) return null;
  const label = t(within ? 'finder.offer.withinBudget' : 'finder.offer.overBudget');
  return <Badge tone={within ? 'green' : 'warning'} label={label} />;
}

/** The stone without its list price, which the offer's own price replaces. */
function OfferedStone({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const text = useStoneText();
  const { term } = useVocabulary();
  const isOnSale = listing.status === 'active';
  const lab = listing.certLab && term('certLab', listing.certLab);
  const row = (
    <Row gap={SPACE.between}>
      <StonePhoto fileUrl={listing.photos[0]} size={64} />
      <View style={styles.fill}>
        <Text variant="label">{text.title(listing)}</Text>
        <Text variant="caption" colour="secondary">
          {dotted(text.lot(listing), text.look(listing))}
        </Text>
        <Text variant="caption" colour="secondary">
          {dotted(text.provenance(listing), lab)}
        </Text>
        <Row wrap>
          {listing.labGrown && <Badge tone="orange" label={t('common.labGrown')} />}
          {!isOnSale && <Badge tone="warning" label={t('common.gone')} />}
        </Row>
      </View>
      {isOnSale && <Icon name="chevron-forward" size={18} colour="secondary" />}
    </Row>
  );
  if (!isOnSale) return row;
  return (
    <Touchable role="link" onPress={() => router.push(`/stone/${listing.id}`)}>
      {row}
    </Touchable>
  );
}

function UnlistedStone({ stone }: { stone: Pick<Listing, 'species' | 'carat'> }) {
  const { t } = useTranslation();
  const text = useStoneText();
  return (
    <Row gap={SPACE.between}>
      <StonePhoto fileUrl={null} size={64} />
      <View style={styles.fill}>
        <Text variant="label">{text.title(stone)}</Text>
        <Text variant="caption" colour="secondary">
          {t('finder.offer.unlisted')}
        </Text>
      </View>
    </Row>
  );
}

interface OfferTermsProps {
  offer: Offer;
  requirement: Requirement;
  /** Badges to stand beside the price. */
  children?: ReactNode;
}

/** The stone, the price and the note, in the same places on every offer so that they compare. */
export function OfferTerms({ offer, requirement, children }: OfferTermsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { listing, carat, price, pricePerCarat, currency } = offer;
  const listed =
    listing?.price && (listing.price !== price || listing.currency !== currency)
      ? format.money(listing.price, listing.currency)
      : null;
  return (
    <>
      {listing ? (
        <OfferedStone listing={listing} />
      ) : (
        <UnlistedStone stone={{ species: requirement.species, carat }} />
      )}
      <View>
        <Row spread wrap>
          <Text variant="figure" colour={stands(offer) ? 'brand' : 'secondary'}>
            {price ? format.money(price, currency) : t('common.onRequest')}
          </Text>
          <Row wrap gap={SPACE.tight} style={styles.badges}>
            {children}
            {offer.status === 'sent' && <BudgetBadge within={isWithinBudget(offer, requirement)} />}
          </Row>
        </Row>
        <Text variant="small" colour="secondary">
          {dotted(
            !!price && t('finder.offer.total'),
            !!pricePerCarat && format.perCarat(pricePerCarat, currency),
            listed && t('finder.offer.listedAt', { price: listed }),
          )}
        </Text>
      </View>
      <Remark text={offer.note} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  badges: { flexShrink: 1, rowGap: SPACE.tight },
});
