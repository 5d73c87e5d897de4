import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo } from 'react';

import type { Filters, Sort } from '@/domain/search/filters';
import {
  checkFilters,
  filtersFromParams,
  filtersToParams,
  sortFromParams,
} from '@/domain/search/params';

export const addressParams = (filters: Filters, sort: Sort) => ({
  ...filtersToParams(filters),
  ...(sort !== 'newest' && { sort }),
});

/** The applied search, which lives in the screen's address. It keeps its identity until that changes. */
export function useSearchAddress() {
  const navigation = useNavigation<{ replaceParams(params: object): void }>();
  const address = JSON.stringify(useLocalSearchParams());
  return useMemo(() => {
    const params: Record<string, unknown> = JSON.parse(address);
    const sort = sortFromParams(params);
    return {
      filters: filtersFromParams(params),
      sort,
      /** A link may bring words for the search box, as the API's `q` does. */
      text: String(params.q ?? ''),
      isDamaged: !checkFilters(params).ok,
      go: (filters: Filters, order = sort) =>
        navigation.replaceParams(addressParams(filters, order)),
    };
  }, [address, navigation]);
}
