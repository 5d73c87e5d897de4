import { useTranslation } from 'react-i18next';

import { AmountField, CurrencyField, FieldRow, FormCard, Text, TextField } from '@/components/ui';
import type { Form } from '@/hooks/useForm';

import { DeadlineField } from './DeadlineField';
import type { RequirementValues } from './values';

const BUDGETS = ['budgetMin', 'budgetMax'] as const;

export function TermsFields({ form }: { form: Form<RequirementValues> }) {
  const { t } = useTranslation();
  return (
    <FormCard icon="pricetag" title={t('finder.form.terms')}>
      <FieldRow names={['quantity', 'currency']} least={110}>
        <TextField label={t('finder.quantity')} inputMode="numeric" {...form.field('quantity')} />
        <CurrencyField {...form.field('currency')} />
      </FieldRow>
      <FieldRow names={[...BUDGETS]} least={110}>
        {BUDGETS.map((name) => (
          <AmountField
            key={name}
            label={t(`finder.form.${name}`)}
            placeholder={t('common.any')}
            currency={form.values.currency}
            {...form.field(name)}
          />
        ))}
      </FieldRow>
      <Text variant="caption" colour="secondary">
        {t('finder.form.totalsHint')}
      </Text>
      <FieldRow names={['deadline']}>
        <DeadlineField {...form.field('deadline')} />
      </FieldRow>
      <FieldRow names={['notes']}>
        <TextField
          optional
          multiline
          label={t('finder.form.notes')}
          placeholder={t('finder.form.notesPlaceholder')}
          {...form.field('notes')}
        />
      </FieldRow>
    </FormCard>
  );
}
