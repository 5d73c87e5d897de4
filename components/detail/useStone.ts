import { listingsApi, useListingQuery } from '@/api/endpoints/listings';
import { asFailure } from '@/api/failure';
import type { Query } from '@/components/ui';
import type { Listing } from '@/domain/listing';
import { isOneOf } from '@/domain/text';
import type { Page } from '@/domain/wire';
import { useAppSelector } from '@/hooks/useStore';
import type { AppState } from '@/store';

const LISTS_OF_STONES = ['stones', 'savedStones', 'similarStones', 'stock'];

const meansGone = (error: unknown) => !!error && asFailure(error).status === 404;

function lastSeenInLists(state: AppState, id: string): Listing | undefined {
  return Object.values(state.api.queries)
    .flatMap((query) => (query?.data && isOneOf(LISTS_OF_STONES, query.endpointName) ? query : []))
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .map(({ data }) => data as Page<Listing> | { pages: Page<Listing>[] })
    .flatMap((list) => ('pages' in list ? list.pages : list))
    .flatMap(({ items }) => items)
    .find((stone) => stone.id === id);
}

/** Until the server answers, the copy from a stone's card serves, so it opens at once and offline. */
export function selectStone(state: AppState, id: string): Listing | undefined {
  const { data, error } = listingsApi.endpoints.listing.select(id)(state);
  return meansGone(error) ? undefined : (data ?? lastSeenInLists(state, id));
}

export function useStone(id: string): Query<Listing> & { isGone: boolean } {
  const query = useListingQuery(id);
  const currentData = useAppSelector((state) => selectStone(state, id));
  return { ...query, currentData, isGone: meansGone(query.error) };
}
