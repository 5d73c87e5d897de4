import { skipToken } from '@reduxjs/toolkit/query/react';

import { useSearchCountsQuery } from '@/api/endpoints/search';
import type { Filters } from '@/domain/search/filters';

export function useCounts(filters: Filters | undefined) {
  const { data, currentData, isError, refetch } = useSearchCountsQuery(filters ?? skipToken);
  return {
    /** The last ones stand in while the next are fetched, so that options do not jump about. */
    counts: isError ? currentData : data,
    /** Only ever those of these very filters. */
    exact: currentData,
    refetch,
  };
}
