import { useMemo } from 'react';

import { useLazySellersNamedQuery, useSellersNamedQuery } from '@/api/endpoints/search';
import type { Company } from '@/domain/member';
import type { Filters } from '@/domain/search/filters';
import { mayNameSeller, parseSearch } from '@/domain/search/parser';
import { suggestSearches } from '@/domain/search/suggestions';

import { useDebounced } from './useDebounced';
import { useFormat, useLanguage } from './useFormat';

const SELLER_LOOKUP_DELAY_MS = 120;

const namesOf = (sellers?: Company[]) => sellers?.map(({ companyName }) => companyName);

/** What the search box says so far, and how it might go on. */
export function useSearchText(text: string, applied: Filters) {
  const language = useLanguage();
  const { decimalMark } = useFormat();
  const settled = useDebounced(text.trim(), SELLER_LOOKUP_DELAY_MS);
  const { data: sellers } = useSellersNamedQuery(settled, { skip: settled.length < 2 });
  const [lookUpSellers] = useLazySellersNamedQuery();

  const reading = useMemo(() => {
    const sellerNames = namesOf(sellers);
    const typed = parseSearch(text, { decimalMark, applied, sellerNames });
    const species = typed.species ?? applied.species;
    return { typed, suggestions: suggestSearches(text, { language, species, sellerNames }) };
  }, [text, applied, sellers, decimalMark, language]);

  /** For submitting. A pasted seller's name is submitted before `typed` knows that it is one. */
  async function readFinally(): Promise<Filters> {
    if (!mayNameSeller(text)) return reading.typed;
    const { data = sellers } = await lookUpSellers(text.trim(), true);
    return parseSearch(text, { decimalMark, applied, sellerNames: namesOf(data) });
  }

  return { ...reading, readFinally };
}
