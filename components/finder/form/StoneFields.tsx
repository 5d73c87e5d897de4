import { useTranslation } from 'react-i18next';

import { ColourSwatch } from '@/components/stone/ColourSwatch';
import {
  Chip,
  Column,
  FieldRow,
  FormCard,
  MultiOptionField,
  RangeSlider,
  Row,
  SelectField,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { CRITERIA_LISTS, optionsOf, type CriteriaList } from '@/domain/finder/criteria';
import { CARAT_STOPS } from '@/domain/search/filters';
import { SPECIES, type Colour, type Species } from '@/domain/vocabulary';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import type { Form } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { useVocabulary } from '@/hooks/useVocabulary';

import { ChipsField, ShapesField } from './ChoiceFields';
import { withSpecies, type RequirementValues } from './values';

const MOST_ASKED_FOR = SPECIES.slice(0, 6);

type FieldsProps = { form: Form<RequirementValues> };

function useListField({ values, field }: Form<RequirementValues>) {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const { choice } = useFilterLabels();
  const countries = vocabulary.countryOptions();

  return (list: CriteriaList) => {
    const filter = CRITERIA_LISTS[list];
    const props = {
      ...field(list),
      label: t(`stone.fields.${filter}`),
      placeholder: t('common.any'),
    };
    if (filter === 'origin' || filter === 'market') return { ...props, options: countries };
    // Whatever a search brought along stays in view, even before there is a species for it.
    const offered = new Set([
      ...optionsOf(list, values.species ? [values.species] : []),
      ...values[list],
    ]);
    return {
      ...props,
      options: [...offered].map((value) => ({ value, label: choice(filter, value) })),
    };
  };
}

function SpeciesField({ form, searched }: FieldsProps & { searched: Species[] }) {
  const { t } = useTranslation();
  const { options } = useVocabulary();
  const { species } = form.values;
  const mustNarrow = !species && searched.length > 1;
  const choose = (chosen: Species | null) => void form.setValues(withSpecies(form.values, chosen));
  return (
    <Column gap={6}>
      <SelectField
        {...form.field('species')}
        label={t('stone.fields.species')}
        hint={mustNarrow ? t('finder.form.oneSpecies') : null}
        options={options('species', SPECIES)}
        onChange={choose}
      />
      {!species && (
        <Row wrap>
          {options('species', mustNarrow ? searched : MOST_ASKED_FOR).map(({ value, label }) => (
            <Chip key={value} look="outlined" label={label} onPress={() => choose(value)} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function WeightFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  const { fromField, toField } = useFormat();
  const typed = {
    inputMode: 'decimal',
    suffix: t('common.caratUnit'),
    placeholder: t('common.any'),
  } as const;
  return (
    <Column gap={0}>
      <FieldRow names={['caratMin', 'caratMax']} least={110}>
        <TextField label={t('finder.form.caratMin')} {...typed} {...form.field('caratMin')} />
        <TextField label={t('finder.form.caratMax')} {...typed} {...form.field('caratMax')} />
      </FieldRow>
      <RangeSlider
        name={t('stone.fields.carat')}
        stops={CARAT_STOPS}
        min={fromField(form.values.caratMin) || undefined}
        max={fromField(form.values.caratMax) || undefined}
        onChange={({ min, max }) =>
          form.setValues({ ...form.values, caratMin: toField(min), caratMax: toField(max) })
        }
      />
    </Column>
  );
}

export function StoneFields({
  form,
  searchedSpecies,
}: FieldsProps & { searchedSpecies: Species[] }) {
  const { t } = useTranslation();
  const listField = useListField(form);
  const varieties = listField('varieties');
  return (
    <>
      <FormCard icon="diamond" title={t('finder.stone')}>
        <FieldRow names={['species', 'varieties']}>
          <SpeciesField form={form} searched={searchedSpecies} />
        </FieldRow>
        {varieties.options.length > 0 && <ChipsField {...varieties} />}
        <WeightFields form={form} />
        <ShapesField {...listField('shapes')} />
        <FieldRow names={['colours']}>
          <ChipsField
            {...listField('colours')}
            pictureOf={(colour) => <ColourSwatch colour={colour as Colour} />}
          />
        </FieldRow>
      </FormCard>
      <FormCard icon="earth" title={t('finder.form.quality')}>
        <ChipsField {...listField('treatments')} />
        <FieldRow names={['clarities', 'certLabs']}>
          <MultiOptionField {...listField('clarities')} />
          <MultiOptionField {...listField('certLabs')} />
        </FieldRow>
        <FieldRow names={['origins', 'markets']}>
          <MultiOptionField {...listField('origins')} />
          <MultiOptionField {...listField('markets')} />
        </FieldRow>
        <SwitchRow
          label={t('common.labGrown')}
          hint={t('finder.form.labGrownHint')}
          {...form.field('labGrown')}
        />
      </FormCard>
    </>
  );
}
