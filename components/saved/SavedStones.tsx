import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSavedStonesInfiniteQuery } from '@/api/endpoints/saved';
import { useCompareToggle } from '@/components/compare/useCompareToggle';
import { StoneCard } from '@/components/stone/StoneCard';
import { StoneGrid } from '@/components/stone/StoneGrid';
import { Chip, EmptyState } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useBackToDiscover } from '@/hooks/useBackToDiscover';

/** A shortlist exists to be compared, so here that takes one tap. */
function ComparableCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { compared, toggle } = useCompareToggle(listing);
  return (
    <>
      <StoneCard listing={listing} />
      <Chip
        look="outlined"
        icon={compared ? 'checkmark' : 'git-compare-outline'}
        label={t('stone.compare.title')}
        selected={compared}
        disabled={listing.status !== 'active' && !compared}
        onPress={toggle}
        style={styles.compare}
      />
    </>
  );
}

export function SavedStones() {
  const backToDiscover = useBackToDiscover();
  const { t } = useTranslation();
  return (
    <StoneGrid
      query={useSavedStonesInfiniteQuery()}
      width="wide"
      Card={ComparableCard}
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('discover.shortlist.noStones')}
          help={t('discover.shortlist.noStonesHelp')}
          action={{
            label: t('discover.shortlist.browse'),
            onPress: backToDiscover,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ compare: { marginTop: SPACE.tight } });
