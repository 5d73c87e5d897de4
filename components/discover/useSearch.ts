import { useCallback, useMemo, useState } from 'react';

import { api } from '@/api/client';
import { refineSearch } from '@/domain/discover/refining';
import { LIMITS } from '@/domain/limits';
import { tidyFilters } from '@/domain/search/criteria';
import type { Filters, Sort } from '@/domain/search/filters';
import { filtersKey } from '@/domain/search/params';
import { useDebounced } from '@/hooks/useDebounced';
import { useSearchText } from '@/hooks/useSearchText';
import { useAppDispatch } from '@/hooks/useStore';
import { searched } from '@/store/recentSearches';

import { useSearchAddress } from './useSearchAddress';

const PAUSE_MS = 200;

/** Discover's search: the applied filters, and whatever is being typed over them. */
export function useSearch() {
  const dispatch = useAppDispatch();
  const address = useSearchAddress();
  // Typing belongs to one address, so arriving from a link or a saved search leaves none behind.
  const [typing, setTyping] = useState<{ over: typeof address; text: string }>();
  const text = typing?.over === address ? typing.text : address.text.slice(0, LIMITS.searchLength);
  const setText = useCallback(
    (typed: string) => setTyping({ over: address, text: typed }),
    [address],
  );

  const { typed, suggestions, readFinally } = useSearchText(text, address.filters);
  const isTyping = text.trim() !== '';
  const filters = useMemo(
    () => (isTyping ? refineSearch(address.filters, typed) : address.filters),
    [isTyping, address, typed],
  );

  // Half a trade word would find nothing, so it is left out for as long as it is being completed.
  const [focused, setFocused] = useState(false);
  const isMidWord = focused && suggestions.some(({ kind }) => kind !== 'seller');
  const settled = useDebounced(
    useMemo(
      () => (isMidWord ? tidyFilters({ ...filters, text: address.filters.text }) : filters),
      [isMidWord, filters, address],
    ),
    PAUSE_MS,
  );

  const apply = useCallback(
    (next: Filters, sort?: Sort) => {
      setText('');
      address.go(next, sort);
    },
    [address, setText],
  );

  return {
    text,
    setText,
    isTyping,
    focused,
    setFocused,
    suggestions,
    /** What the chips show, at every keystroke. */
    filters,
    /** The filters once any seller's name in the text has been looked up. */
    finalFilters: async () =>
      isTyping ? refineSearch(address.filters, await readFinally()) : filters,
    /** What the server is asked for, once typing pauses. */
    asked: isTyping ? settled : filters,
    sort: address.sort,
    isDamaged: address.isDamaged,
    apply,
    /** Applies a finished search, and keeps it among the recent ones. */
    run(next: Filters, sort?: Sort) {
      dispatch(searched(next));
      // Running the same search again is how a browser, which cannot pull to refresh, asks for news.
      if (!isTyping && filtersKey(next) === filtersKey(filters))
        dispatch(api.util.invalidateTags(['Search']));
      apply(next, sort);
    },
  };
}

export type Search = ReturnType<typeof useSearch>;
