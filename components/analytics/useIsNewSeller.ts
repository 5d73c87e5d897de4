import { useStockCountsQuery } from '@/api/endpoints/listings';

/** True once it is known that the seller has never published a stone. */
export function useIsNewSeller(): boolean {
  const counts = useStockCountsQuery({}).currentData;
  return !!counts && counts.active + counts.paused + counts.sold === 0;
}
