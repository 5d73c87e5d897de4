import { ColourSwatch } from '@/components/stone/ColourSwatch';
import { ShapeIcon } from '@/components/stone/ShapeIcon';
import { Chip } from '@/components/ui';
import type { Facet } from '@/domain/search/filters';
import { isOneOf } from '@/domain/text';
import { COLOURS, SHAPES } from '@/domain/vocabulary';
import type { FacetOption } from '@/hooks/useVocabulary';

/** An option with no stones is hollow. It can still be chosen, on the way to a requirement. */
export function OptionPill({ facet, option }: { facet: Facet; option: FacetOption }) {
  const { value, label, count, note, selected, toggle } = option;
  return (
    <Chip
      label={label}
      note={note}
      selected={selected}
      look={count === 0 ? 'outlined' : 'inset'}
      onPress={toggle}
      leading={
        <>
          {facet === 'colour' && isOneOf(COLOURS, value) && <ColourSwatch colour={value} />}
          {facet === 'shape' && isOneOf(SHAPES, value) && (
            <ShapeIcon shape={value} size={20} colour={selected ? 'onBrand' : 'brand'} />
          )}
        </>
      }
    />
  );
}
