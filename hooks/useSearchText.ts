import { useMemo } from 'react';

import { useSellersNamedQuery } from '@/api/endpoints/search';
import type { Filters } from '@/domain/search/filters';
import { parseSearch } from '@/domain/search/parser';
import { suggestSearches } from '@/domain/search/suggestions';

import { useDebounced } from './useDebounced';
import { useFormat, useLanguage } from './useFormat';

const SELLER_LOOKUP_DELAY_MS = 120;

/** What the search box says so far, and how it might go on. */
export function useSearchText(text: string, applied: Filters) {
  const language = useLanguage();
  const { decimalMark } = useFormat();
  const settled = useDebounced(text.trim(), SELLER_LOOKUP_DELAY_MS);
  const { data: sellers } = useSellersNamedQuery(settled, { skip: settled.length < 2 });

  return useMemo(() => {
    const sellerNames = sellers?.map(({ companyName }) => companyName);
    const typed = parseSearch(text, { decimalMark, applied, sellerNames });
    const species = typed.species ?? applied.species;
    return { typed, suggestions: suggestSearches(text, { language, species, sellerNames }) };
  }, [text, applied, sellers, decimalMark, language]);
}
