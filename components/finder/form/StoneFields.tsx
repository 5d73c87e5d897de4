import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ColourSwatch } from '@/components/stone/ColourSwatch';
import { ShapeIcon } from '@/components/stone/ShapeIcon';
import {
  Card,
  Chip,
  MultiOptionField,
  Row,
  Section,
  SelectField,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { CRITERIA_LISTS, optionsOf, type CriteriaList } from '@/domain/finder/criteria';
import { SPECIES, type Colour, type Shape, type Species } from '@/domain/vocabulary';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import type { Form } from '@/hooks/useForm';
import { useVocabulary } from '@/hooks/useVocabulary';

import { ChipsField } from './ChipsField';
import { FieldPair } from './FieldPair';
import { withSpecies, type RequirementValues } from './values';

const MOST_ASKED_FOR = SPECIES.slice(0, 6);

interface StoneFieldsProps {
  form: Form<RequirementValues>;
  searchedSpecies: Species[];
}

export function StoneFields({ form, searchedSpecies }: StoneFieldsProps) {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const labels = useFilterLabels();
  const countries = useMemo(() => vocabulary.countryOptions(), [vocabulary]);
  const { species } = form.values;
  const mustNarrow = !species && searchedSpecies.length > 1;
  const chooseSpecies = (chosen: Species | null) =>
    void form.setValues(withSpecies(form.values, chosen));

  const listField = (list: CriteriaList) => ({
    ...form.field(list),
    label: t(`stone.fields.${CRITERIA_LISTS[list]}`),
    placeholder: t('common.any'),
  });

  /** Whatever a search brought along stays in view, even before there is a species for it. */
  function termsField(list: CriteriaList) {
    const offered = new Set([...optionsOf(list, species ? [species] : []), ...form.values[list]]);
    const options = [...offered].map((value) => ({
      value,
      label: labels.choice(CRITERIA_LISTS[list], value),
    }));
    return { ...listField(list), options };
  }

  const weight = {
    inputMode: 'decimal',
    suffix: t('common.caratUnit'),
    placeholder: t('common.any'),
  } as const;
  const varieties = termsField('varieties');

  return (
    <>
      <Card>
        <SelectField
          {...form.field('species')}
          label={t('stone.fields.species')}
          hint={mustNarrow ? t('finder.form.oneSpecies') : null}
          options={vocabulary.options('species', SPECIES)}
          onChange={chooseSpecies}
        />
        {!species && (
          <Row wrap>
            {vocabulary
              .options('species', mustNarrow ? searchedSpecies : MOST_ASKED_FOR)
              .map(({ value, label }) => (
                <Chip
                  key={value}
                  look="tinted"
                  label={label}
                  onPress={() => chooseSpecies(value)}
                />
              ))}
          </Row>
        )}
        {varieties.options.length > 0 && <ChipsField optional {...varieties} />}
        <FieldPair>
          <TextField label={t('finder.form.caratMin')} {...weight} {...form.field('caratMin')} />
          <TextField label={t('finder.form.caratMax')} {...weight} {...form.field('caratMax')} />
        </FieldPair>
        <ChipsField
          optional
          {...termsField('shapes')}
          pictureOf={(shape, selected) => (
            <ShapeIcon shape={shape as Shape} size={20} colour={selected ? 'onBrand' : 'brand'} />
          )}
        />
        <ChipsField
          optional
          {...termsField('colours')}
          pictureOf={(colour) => <ColourSwatch colour={colour as Colour} />}
        />
      </Card>
      <Section title={t('finder.form.quality')}>
        <Card>
          <ChipsField optional {...termsField('treatments')} />
          <FieldPair>
            <MultiOptionField {...termsField('clarities')} />
            <MultiOptionField {...termsField('certLabs')} />
          </FieldPair>
          <FieldPair>
            <MultiOptionField {...listField('origins')} options={countries} />
            <MultiOptionField {...listField('markets')} options={countries} />
          </FieldPair>
          <SwitchRow
            label={t('common.labGrown')}
            hint={t('finder.form.labGrownHint')}
            {...form.field('labGrown')}
          />
        </Card>
      </Section>
    </>
  );
}
