import { useTranslation } from 'react-i18next';

import { CRITERIA_LISTS, type CriteriaList } from '@/domain/finder/criteria';
import type { Criteria, RequirementFields, RequirementName } from '@/domain/finder/types';
import { MAX_CARAT, MIN_CARAT } from '@/domain/vocabulary';

import { useFilterLabels } from './useFilterLabels';
import { useFormat } from './useFormat';
import { dotted } from './useStoneText';
import { useVocabulary } from './useVocabulary';

/** The lines by which a requirement is described, the same on every screen. */
export function useRequirementText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { term, varietyOfSpecies } = useVocabulary();
  const { choice } = useFilterLabels();

  const weight = ({ caratMin, caratMax }: RequirementName) =>
    caratMin > MIN_CARAT || caratMax < MAX_CARAT ? format.caratRange(caratMin, caratMax) : null;

  const choices = (criteria: Criteria, list: CriteriaList) =>
    format.list(criteria[list].map((value) => choice(CRITERIA_LISTS[list], value)));

  function name(wanted: RequirementName): string {
    const [variety, another] = wanted.varieties;
    return variety && !another
      ? varietyOfSpecies(variety, wanted.species)
      : term('species', wanted.species);
  }

  return {
    name,
    weight,
    choices,
    /** "Royal Blue Sapphire · 2–3 ct" */
    title: (wanted: RequirementName) => dotted(name(wanted), weight(wanted)),
    /** "Oval, Cushion · Untreated · Sri Lanka": all that the title leaves out about the stone. */
    summary: (wanted: Criteria) =>
      dotted(
        wanted.labGrown && t('common.labGrown'),
        wanted.varieties.length > 1 && choices(wanted, 'varieties'),
        choices(wanted, 'shapes') || t('finder.anyShape'),
        ...(['colours', 'clarities', 'treatments', 'certLabs', 'origins'] as const).map((list) =>
          choices(wanted, list),
        ),
      ),
    budget({
      budgetMin,
      budgetMax,
      currency,
    }: Pick<RequirementFields, 'budgetMin' | 'budgetMax' | 'currency'>) {
      const min = budgetMin ? format.money(budgetMin, currency) : null;
      const max = budgetMax ? format.money(budgetMax, currency) : null;
      if (min && max) return min === max ? max : `${min}–${max}`;
      return max ? t('finder.budgetUpTo', { max }) : min && t('finder.budgetFrom', { min });
    },
  };
}
