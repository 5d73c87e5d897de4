import { useTranslation } from 'react-i18next';

import { FieldRow, FormCard } from '@/components/editor/FormCard';
import { Text, TextField } from '@/components/ui';
import type { Form } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';

import { CurrencyField } from './CurrencyField';
import { DeadlineField } from './DeadlineField';
import type { RequirementValues } from './values';

const BUDGETS = ['budgetMin', 'budgetMax'] as const;

export function TermsFields({ form }: { form: Form<RequirementValues> }) {
  const { t } = useTranslation();
  const format = useFormat();

  // "12,500" is not the same sum everywhere, so the field says what it understood.
  function understood(typed: string) {
    const amount = format.fromField(typed);
    return amount ? format.money(amount, form.values.currency) : null;
  }

  return (
    <FormCard icon="pricetag" title={t('finder.form.terms')}>
      <FieldRow names={['quantity', 'currency']} least={110}>
        <TextField label={t('finder.quantity')} inputMode="numeric" {...form.field('quantity')} />
        <CurrencyField {...form.field('currency')} />
      </FieldRow>
      <FieldRow names={[...BUDGETS]} least={110}>
        {BUDGETS.map((name) => (
          <TextField
            key={name}
            label={t(`finder.form.${name}`)}
            inputMode="decimal"
            placeholder={t('common.any')}
            hint={understood(form.values[name])}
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
