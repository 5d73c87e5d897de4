import { useTranslation } from 'react-i18next';

import { FieldRow, FormCard, SelectField, SwitchRow, Text, TextField } from '@/components/ui';
import { isAmbiguousNumber } from '@/domain/numbers';
import { claritiesOf, coloursOf, SHAPES, SPECIES, varietiesOf } from '@/domain/vocabulary';
import { useFormat } from '@/hooks/useFormat';
import { useStoneText } from '@/hooks/useStoneText';
import { useVocabulary } from '@/hooks/useVocabulary';

import { withSpecies } from './editorValues';
import type { Editor } from './useListingEditor';

const SIDES = ['lengthMm', 'widthMm', 'depthMm'] as const;

// An imported stone may hold a grade from another scale, which must stay in sight.
const andHeld = <Key,>(keys: readonly Key[], held: Key | null) =>
  held && !keys.includes(held) ? [held, ...keys] : keys;

export function IdentityCard({ editor: { form, preview } }: { editor: Editor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { options } = useVocabulary();
  const lot = useStoneText().lot(preview);
  const { species, variety, carat, colour, clarity } = form.values;
  const chosen = species ? [species] : [];
  const varieties = andHeld(varietiesOf(chosen), variety);
  return (
    <FormCard icon="diamond" title={t('stock.editor.stone')}>
      <FieldRow names={['species', 'shape']}>
        <SelectField
          label={t('stone.fields.species')}
          options={options('species', SPECIES)}
          {...form.field('species')}
          onChange={(next) => void form.setValues(withSpecies(form.values, next))}
        />
        <SelectField
          label={t('stone.fields.shape')}
          options={options('shape', SHAPES)}
          {...form.field('shape')}
        />
      </FieldRow>
      <FieldRow names={['carat', 'pieces']} least={110}>
        <TextField
          label={t('stone.fields.carat')}
          suffix={t('common.caratUnit')}
          hint={preview.carat && isAmbiguousNumber(carat) ? format.carat(preview.carat) : null}
          inputMode="decimal"
          {...form.field('carat')}
        />
        <TextField
          label={t('stone.fields.pieces')}
          placeholder="1"
          inputMode="numeric"
          {...form.field('pieces')}
        />
      </FieldRow>
      {!!lot && (
        <Text variant="caption" colour="secondary">
          {t('stock.editor.lotHint', { lot })}
        </Text>
      )}
      <FieldRow names={['colour', 'clarity']}>
        <SelectField
          label={t('stone.fields.colour')}
          options={options('colour', andHeld(coloursOf(chosen), colour))}
          {...form.field('colour')}
        />
        <SelectField
          label={t('stone.fields.clarity')}
          options={options('clarity', andHeld(claritiesOf(chosen), clarity))}
          {...form.field('clarity')}
        />
      </FieldRow>
      {varieties.length > 0 && (
        <FieldRow names={['variety']}>
          <SelectField
            optional
            label={t('stone.fields.variety')}
            placeholder={t('stock.editor.none')}
            options={options('variety', varieties)}
            {...form.field('variety')}
          />
        </FieldRow>
      )}
      <FieldRow names={[...SIDES]} least={90}>
        {SIDES.map((side) => (
          <TextField
            key={side}
            label={t(`stone.fields.${side}`)}
            suffix={t('stone.millimetreUnit')}
            inputMode="decimal"
            {...form.field(side)}
          />
        ))}
      </FieldRow>
      <SwitchRow
        label={t('stone.fields.labGrown')}
        hint={t('stock.editor.labGrownHint')}
        {...form.field('labGrown')}
      />
    </FormCard>
  );
}
