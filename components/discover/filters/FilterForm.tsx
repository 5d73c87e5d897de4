import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { CriterionChips } from '@/components/discover/CriterionChips';
import { Chip, Column, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { criteriaOf, withoutGroup, type Criterion } from '@/domain/search/criteria';
import { checkFilters } from '@/domain/search/params';
import { useFormat } from '@/hooks/useFormat';

import { ChoiceSection } from './ChoiceSection';
import type { FilterControl } from './control';
import { FilterSection } from './FilterSection';
import { RangeSection } from './RangeSection';
import { SizeSection } from './SizeSection';

/** What only the search box can ask for. The form shows it as a chip, since it shapes the counts. */
function hasNoControl(criterion: Criterion): boolean {
  if (criterion.kind === 'choice') return criterion.excluded || criterion.list === 'locality';
  if (criterion.kind === 'flag') return criterion.flag === 'priceOnRequest' || !criterion.value;
  return criterion.kind === 'text' || criterion.kind === 'sellerId';
}

function AnyReportPill({ control: { filters, counts, onChange } }: { control: FilterControl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const byLab = counts && filters.certified !== false && Object.values(counts.facets.certLab);
  return (
    <Chip
      label={t('discover.chips.certified.yes')}
      note={byLab ? format.number(byLab.reduce((sum, count) => sum + count, 0)) : undefined}
      selected={!!filters.certified}
      onPress={() =>
        onChange(
          filters.certified
            ? withoutGroup(filters, 'certified')
            : { ...withoutGroup(filters, 'certLab'), certified: true },
        )
      }
    />
  );
}

function GrowthSection({ control: { filters, counts, onChange } }: { control: FilterControl }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FilterSection title={t('discover.groups.labGrown')}>
      <Row wrap role="radiogroup">
        {[false, true].map((labGrown) => (
          <Chip
            key={String(labGrown)}
            role="radio"
            label={t(`discover.chips.labGrown.${labGrown ? 'yes' : 'no'}`)}
            note={counts && format.number(labGrown ? counts.labGrown : counts.natural)}
            selected={labGrown === !!filters.labGrown}
            onPress={() => onChange({ ...filters, labGrown })}
          />
        ))}
      </Row>
    </FilterSection>
  );
}

/** Every filter, for the sheet on a phone and the panel in a wide window. */
export function FilterForm({ control }: { control: FilterControl }) {
  const checked = checkFilters({ ...control.filters });
  const problems = checked.ok ? {} : checked.problems;
  // The first screenful is drawn at once, and the rest just after.
  const isComplete = useDeferredValue(true, false);
  const typedOnly = criteriaOf(control.filters).filter(hasNoControl);
  return (
    <Column gap={SPACE.small}>
      {typedOnly.length > 0 && (
        <Row wrap>
          <CriterionChips criteria={typedOnly} control={control} />
        </Row>
      )}
      <ChoiceSection facet="species" control={control} />
      <ChoiceSection facet="shape" control={control} />
      <RangeSection range="carat" control={control} problems={problems} />
      <ChoiceSection facet="colour" control={control} />
      {isComplete && (
        <>
          <ChoiceSection facet="variety" control={control} />
          <ChoiceSection facet="treatment" control={control} />
          <ChoiceSection facet="origin" control={control} />
          <RangeSection range="price" control={control} problems={problems} />
          <RangeSection range="pricePerCarat" control={control} problems={problems} />
          <ChoiceSection facet="clarity" control={control} />
          <ChoiceSection facet="certLab" control={control}>
            <AnyReportPill control={control} />
          </ChoiceSection>
          <ChoiceSection facet="market" control={control} />
          <SizeSection control={control} problems={problems} />
          <ChoiceSection facet="lot" control={control} />
          <GrowthSection control={control} />
        </>
      )}
    </Column>
  );
}
