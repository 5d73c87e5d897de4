import { useTranslation } from 'react-i18next';

import { criteriaOf, type Criterion } from '@/domain/search/criteria';
import type { Filters, ListFilter } from '@/domain/search/filters';

import { useFormat } from './useFormat';
import { dotted } from './useStoneText';
import { useVocabulary, type Term } from './useVocabulary';

type Of<Kind extends Criterion['kind']> = Omit<Extract<Criterion, { kind: Kind }>, 'kind'>;

/** Words any filter, the same on a chip, in a saved search's name and in a requirement's notes. */
export function useFilterLabels() {
  const { t } = useTranslation();
  const format = useFormat();
  const { term, country } = useVocabulary();

  /** "Sri Lanka", "Royal blue" */
  const choice = (list: ListFilter, value: string) =>
    list === 'origin' || list === 'market'
      ? country(value)
      : term(list, value as Term<typeof list>);

  /** "2–5 ct", "Up to $4,000/ct" */
  function range({ range: name, min, max, currency }: Of<'range'>): string {
    if (name === 'carat') return format.caratRange(min, max);
    const amounts = [...new Set([min, max])].filter((amount) => amount !== undefined);
    const span = amounts.map((amount) => format.money(amount, currency)).join('–');
    const price = name === 'price' ? span : t('common.perCarat', { price: span });
    if (min === undefined) return t('discover.chips.upTo', { price });
    return max === undefined ? t('discover.chips.from', { price }) : price;
  }

  /** "8 × 6 mm ±0.25", "Any × 6 mm ±0.25" */
  function size({ lengthMm, widthMm, depthMm, toleranceMm }: Of<'size'>): string {
    const sides = [lengthMm, widthMm, depthMm];
    const upToLastGiven = sides.filter((_, index) => sides.slice(index).some(Boolean));
    return t('discover.chips.size', {
      size: upToLastGiven.map((side) => (side ? format.number(side) : t('common.any'))).join(' × '),
      tolerance: format.number(toleranceMm),
    });
  }

  function criterion(asked: Criterion): string {
    switch (asked.kind) {
      case 'choice': {
        const name = choice(asked.list, asked.value);
        const value = asked.excluded ? t('discover.chips.not', { name }) : name;
        return asked.list === 'market'
          ? t('common.labelled', { label: t('discover.groups.market'), value })
          : value;
      }
      case 'range':
        return range(asked);
      case 'size':
        return size(asked);
      case 'flag':
        return t(`discover.chips.${asked.flag}.${asked.value ? 'yes' : 'no'}`);
      case 'sellerId':
        return t('discover.chips.oneSeller');
      case 'text':
        return t('discover.chips.text', { text: asked.text });
    }
  }

  /** "Diamond · D, E, F · GIA · 1–2 ct" */
  function summary(filters: Filters): string {
    const parts = new Map<unknown, string[]>();
    for (const asked of criteriaOf(filters)) {
      const part = asked.kind === 'choice' ? asked.list : asked;
      parts.set(part, [...(parts.get(part) ?? []), criterion(asked)]);
    }
    return dotted(...[...parts.values()].map(format.list));
  }

  return { choice, range, criterion, summary };
}
