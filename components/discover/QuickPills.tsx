import { Chip } from '@/components/ui';
import { shortList } from '@/domain/discover/choices';
import { stonesInBand } from '@/domain/discover/stops';
import { withoutGroup } from '@/domain/search/criteria';
import type { Facet } from '@/domain/search/filters';
import { CARAT_BANDS, MAX_CARAT, MIN_CARAT } from '@/domain/vocabulary';
import { useFormat } from '@/hooks/useFormat';

import type { FilterControl } from './filters/control';
import { OptionPill } from './filters/OptionPill';
import { useFacetOptions } from './filters/useFacetOptions';

const FEWEST_PILLS = 4;

/** Every option of one list that has stones. */
export function FacetPills({ facet, control }: { facet: Facet; control: FilterControl }) {
  const options = useFacetOptions(facet, control);
  const stocked = options.filter(({ count }) => count).length;
  return shortList(options, Math.max(stocked, FEWEST_PILLS)).map((option) => (
    <OptionPill key={option.value} facet={facet} option={option} />
  ));
}

export function CaratPills({ control: { filters, counts, onChange } }: { control: FilterControl }) {
  const format = useFormat();
  return CARAT_BANDS.map((band) => {
    const caratMin = band.min > MIN_CARAT ? band.min : undefined;
    const caratMax = band.max < MAX_CARAT ? band.max : undefined;
    const selected = filters.caratMin === caratMin && filters.caratMax === caratMax;
    return (
      <Chip
        key={band.key}
        label={format.caratRange(band.min, band.max)}
        note={counts && format.number(stonesInBand(counts.caratHistogram, band))}
        selected={selected}
        onPress={() =>
          onChange(selected ? withoutGroup(filters, 'carat') : { ...filters, caratMin, caratMax })
        }
      />
    );
  });
}
