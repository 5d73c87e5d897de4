import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import type { Listing } from '@/domain/listing';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addedToCompare, removedFromCompare } from '@/store/compare';
import { toast } from '@/utils/toast';

const max = LIMITS.comparedStones;
const openCompare = () => router.navigate('/compare');

/** Puts a stone into Compare or takes it out. One too many is refused with a toast. */
export function useCompareToggle(listing: Listing) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stones = useAppSelector(({ compare }) => compare.stones);
  const compared = stones.some(({ id }) => id === listing.id);

  function toggle() {
    if (compared) return void dispatch(removedFromCompare(listing.id));
    if (stones.length >= max) return toast(t('stone.compare.full', { max }), 'error', openCompare);
    dispatch(addedToCompare(listing));
    toast(t('stone.compare.added', { position: stones.length + 1, max }), 'success', openCompare);
  }

  return { compared, toggle };
}
