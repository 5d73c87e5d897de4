import { useTranslation } from 'react-i18next';

import { OWN_MARKETS, WORLD, type WantedQuery } from '@/domain/analytics';
import { CARAT_BANDS, type CaratBand } from '@/domain/vocabulary';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useMe';
import { dotted } from '@/hooks/useStoneText';
import { useVocabulary } from '@/hooks/useVocabulary';

/** Names the markets and the kinds of stone that demand is counted by. */
export function useDemandText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { term, country } = useVocabulary();
  const { markets } = useProfile();

  function band(key: CaratBand): string {
    const bounds = CARAT_BANDS.find((each) => each.key === key);
    return format.caratRange(bounds?.min, bounds?.max);
  }

  return {
    /** "Spinel · 2–2.99 ct" */
    kind: (kind: WantedQuery) =>
      dotted(
        kind.species && term('species', kind.species),
        kind.labGrown && t('common.labGrown'),
        kind.shape && term('shape', kind.shape),
        kind.band && band(kind.band),
      ),
    market(choice: string): string {
      if (choice !== OWN_MARKETS && choice !== WORLD) return country(choice);
      return choice === OWN_MARKETS && markets.length > 0
        ? t('analytics.demand.ownMarkets', { count: markets.length })
        : t('analytics.demand.world');
    },
  };
}
