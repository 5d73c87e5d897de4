import { useTranslation } from 'react-i18next';

import { RangeSlider, Row, type Bounds } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { stopsOf } from '@/domain/discover/stops';
import { DEFAULT_CURRENCY, type RangeFilter } from '@/domain/search/filters';
import type { Problems } from '@/domain/validation';
import { useFilterLabels } from '@/hooks/useFilterLabels';

import type { FilterControl } from './control';
import { CurrencyMenu } from './CurrencyMenu';
import { FigureField } from './FigureField';
import { FilterSection } from './FilterSection';

interface RangeSectionProps {
  range: RangeFilter;
  control: FilterControl;
  problems: Problems;
}

export function RangeSection({ range, control, problems }: RangeSectionProps) {
  const { t } = useTranslation();
  const labels = useFilterLabels();
  const { filters, counts, onChange } = control;
  const { currency = DEFAULT_CURRENCY } = filters;
  const name = t(`discover.groups.${range}`);
  const isPrice = range !== 'carat';
  const keys = { min: `${range}Min`, max: `${range}Max` } as const;
  const bounds = { min: filters[keys.min], max: filters[keys.max] };
  const isUnderstood =
    (bounds.min ?? bounds.max) !== undefined && !(problems[keys.min] ?? problems[keys.max]);

  const change = ({ min, max }: Bounds) =>
    onChange({ ...filters, ...(isPrice && { currency }), [keys.min]: min, [keys.max]: max });

  return (
    <FilterSection
      title={name}
      echo={isUnderstood ? labels.range({ range, currency, ...bounds }) : undefined}
      action={isPrice && <CurrencyMenu control={control} />}
    >
      <RangeSlider
        name={name}
        stops={stopsOf(range, currency)}
        histogram={isPrice ? undefined : (counts?.caratHistogram ?? [])}
        onChange={change}
        {...bounds}
      />
      <Row gap={SPACE.between} align="flex-start">
        {(['min', 'max'] as const).map((end) => (
          <FigureField
            key={end}
            label={t(`discover.filters.${end}Of`, { name })}
            prefix={t(`discover.filters.${end}`)}
            unit={isPrice ? undefined : t('common.caratUnit')}
            value={bounds[end]}
            problem={problems[keys[end]]}
            onChange={(value) => change({ ...bounds, [end]: value })}
          />
        ))}
      </Row>
    </FilterSection>
  );
}
