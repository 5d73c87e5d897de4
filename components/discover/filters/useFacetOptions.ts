import { offeredValues, toggleOption } from '@/domain/discover/choices';
import { valuesOf } from '@/domain/search/criteria';
import type { Facet } from '@/domain/search/filters';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { useFormat } from '@/hooks/useFormat';
import type { FacetOption } from '@/hooks/useVocabulary';

import type { FilterControl } from './control';

export function useFacetOptions(
  facet: Facet,
  { filters, counts, onChange }: FilterControl,
): FacetOption[] {
  const labels = useFilterLabels();
  const format = useFormat();
  const tally = counts?.facets[facet];
  const none = tally && format.number(0);
  return offeredValues(facet, filters, tally).map((value) => {
    const count = tally && (tally[value] ?? 0);
    return {
      value,
      label: labels.choice(facet, value),
      count,
      note: count ? format.number(count) : none,
      selected: valuesOf(filters, facet).includes(value),
      toggle: () => onChange(toggleOption(filters, facet, value)),
    };
  });
}
