import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import type { Listing } from '@/domain/listing';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addedToCompare, removedFromCompare } from '@/store/compare';
import { toast } from '@/utils/toast';

const max = LIMITS.comparedStones;

/** Puts a stone into Compare or takes it out. One too many is refused with a toast. */
export function useCompareToggle(listing: Listing) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stones = useAppSelector(({ compare }) => compare.stones);
  const compared = stones.some(({ id }) => id === listing.id);

  function toggle() {
    if (compared) dispatch(removedFromCompare(listing.id));
    else if (stones.length < max) dispatch(addedToCompare(listing));
    else toast(t('stone.compare.full', { max }), 'error', () => router.navigate('/compare'));
  }

  return { compared, toggle };
}
