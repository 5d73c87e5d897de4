import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CurrencyField,
  FieldRow,
  FormCard,
  OptionField,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { Option } from '@/hooks/useVocabulary';

import type { Editor } from './useListingEditor';

export function PriceCard({ editor, countries }: { editor: Editor; countries: Option[] }) {
  const { t } = useTranslation();
  const { form } = editor;
  return (
    <FormCard icon="pricetag" title={t('stock.editor.terms')}>
      <FieldRow names={['market', 'currency']}>
        <OptionField
          label={t('stone.fields.market')}
          options={countries}
          {...form.field('market')}
        />
        <CurrencyField {...form.field('currency')} />
      </FieldRow>
      <PriceFields editor={editor} />
      <SwitchRow
        label={t('stone.fields.priceOnRequest')}
        hint={t('stock.editor.onRequestHint')}
        {...form.field('priceOnRequest')}
      />
      <FieldRow names={['stockNumber']}>
        <TextField
          optional
          label={t('stone.fields.stockNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('stockNumber')}
        />
      </FieldRow>
    </FormCard>
  );
}

/** The seller types either price. The other follows, and the card says what was understood. */
function PriceFields({ editor: { form, preview } }: { editor: Editor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { carat, price, pricePerCarat, currency } = preview;
  const { priceIsPerCarat } = form.values;
  const typed = form.field('price');
  const lacksWeight = priceIsPerCarat && !carat && !!format.fromField(typed.value);
  const error = typed.error && lacksWeight ? t('stock.editor.weightNeeded') : typed.error;

  function priceField(name: 'price' | 'pricePerCarat') {
    const perCarat = name === 'pricePerCarat';
    const leads = perCarat === priceIsPerCarat;
    return (
      <TextField
        label={t(`stone.fields.${name}`)}
        inputMode="decimal"
        value={leads ? typed.value : format.toField(preview[name])}
        error={leads ? error : undefined}
        onBlur={typed.onBlur}
        onChange={(text) =>
          void form.setValues({ ...form.values, price: text, priceIsPerCarat: perCarat })
        }
      />
    );
  }

  return (
    <>
      <FieldRow names={['price']} least={120}>
        {priceField('pricePerCarat')}
        {priceField('price')}
      </FieldRow>
      {!!price && (
        <View aria-live="polite" style={styles.sum}>
          <Text variant="figure" colour="brand">
            {format.money(price, currency)}
          </Text>
          {!!carat && pricePerCarat !== null && (
            <Text variant="small" colour="secondary">
              {t('stock.editor.sum', {
                carat: format.carat(carat),
                perCarat: format.perCarat(pricePerCarat, currency),
              })}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  sum: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.between,
    borderRadius: RADIUS.card,
    backgroundColor: colours.brandTint,
  },
}));
