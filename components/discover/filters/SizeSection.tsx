import { useTranslation } from 'react-i18next';

import { Column, Row, Segmented } from '@/components/ui';
import { withoutGroup } from '@/domain/search/criteria';
import { DEFAULT_TOLERANCE_MM, type Filters } from '@/domain/search/filters';
import type { Problems } from '@/domain/validation';
import { useFormat } from '@/hooks/useFormat';

import type { FilterControl } from './control';
import { FigureField } from './FigureField';
import { FilterSection } from './FilterSection';

const TOLERANCES_MM = [0.1, DEFAULT_TOLERANCE_MM, 0.5, 1];
const SIDES = ['lengthMm', 'widthMm', 'depthMm'] as const;

const hasSize = (filters: Filters) => SIDES.some((side) => filters[side] !== undefined);

export function SizeSection({
  control: { filters, onChange },
  problems,
}: {
  control: FilterControl;
  problems: Problems;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = (next: Filters) => onChange(hasSize(next) ? next : withoutGroup(next, 'size'));

  return (
    <FilterSection title={t('discover.groups.size')}>
      <Column>
        <Row align="flex-start">
          {SIDES.map((side) => (
            <FigureField
              key={side}
              label={t(`discover.filters.${side}.name`)}
              prefix={t(`discover.filters.${side}.letter`)}
              value={filters[side]}
              problem={problems[side]}
              onChange={(value) => change({ ...filters, [side]: value })}
            />
          ))}
        </Row>
        {hasSize(filters) && (
          <Segmented
            label={t('discover.filters.tolerance')}
            options={TOLERANCES_MM.map((value) => ({ value, label: `±${format.number(value)}` }))}
            value={filters.toleranceMm ?? DEFAULT_TOLERANCE_MM}
            onChange={(toleranceMm) => onChange({ ...filters, toleranceMm })}
          />
        )}
      </Column>
    </FilterSection>
  );
}
