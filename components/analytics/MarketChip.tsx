import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, OptionSheet } from '@/components/ui';
import { OWN_MARKETS, WORLD } from '@/domain/analytics';
import { useProfile } from '@/hooks/useMe';
import { useVocabulary } from '@/hooks/useVocabulary';

import { useAnalyticsParams } from './useAnalyticsParams';
import { useDemandText } from './useDemandText';

/** Chooses whose demand is shown: the seller's markets, the world, or any one country. */
export function MarketChip() {
  const { market } = useAnalyticsParams();
  const text = useDemandText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        look="tinted"
        label={text.market(market)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MarketSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function MarketSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { market, change } = useAnalyticsParams();
  const text = useDemandText();
  const { markets } = useProfile();
  const countries = useVocabulary().countryOptions();
  const nearest = markets.length > 0 ? [OWN_MARKETS, WORLD, ...markets] : [WORLD];
  const choices = new Set([...nearest, ...countries.map(({ value }) => value)]);
  return (
    <OptionSheet
      visible
      title={t('analytics.demand.market')}
      options={[...choices].map((value) => ({ value, label: text.market(value) }))}
      selected={[choices.has(market) ? market : WORLD]}
      onChange={([chosen]) => change({ market: chosen })}
      onClose={onClose}
    />
  );
}
