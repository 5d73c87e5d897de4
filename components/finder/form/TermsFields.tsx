import { useTranslation } from 'react-i18next';

import { Card, Section, Text, TextField } from '@/components/ui';
import type { Form } from '@/hooks/useForm';

import { DeadlineField } from './DeadlineField';
import { FieldPair } from './FieldPair';
import { AmountField, CurrencyField } from './MoneyFields';
import type { RequirementValues } from './values';

export function TermsFields({ form }: { form: Form<RequirementValues> }) {
  const { t } = useTranslation();
  const budget = { currency: form.values.currency, placeholder: t('common.any') };
  return (
    <Section title={t('finder.form.terms')}>
      <Card>
        <FieldPair>
          <TextField label={t('finder.quantity')} inputMode="numeric" {...form.field('quantity')} />
          <CurrencyField {...form.field('currency')} />
        </FieldPair>
        <FieldPair>
          <AmountField
            label={t('finder.form.budgetMin')}
            {...budget}
            {...form.field('budgetMin')}
          />
          <AmountField
            label={t('finder.form.budgetMax')}
            {...budget}
            {...form.field('budgetMax')}
          />
        </FieldPair>
        <Text variant="caption" colour="secondary">
          {t('finder.form.totalsHint')}
        </Text>
        <DeadlineField {...form.field('deadline')} />
        <TextField
          optional
          multiline
          label={t('finder.form.notes')}
          placeholder={t('finder.form.notesPlaceholder')}
          {...form.field('notes')}
        />
      </Card>
    </Section>
  );
}
