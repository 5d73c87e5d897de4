import { useTranslation } from 'react-i18next';

import { useApplyMutation } from '@/api/endpoints/verifications';
import { FormFailure } from '@/components/auth/FormFailure';
import { Button, Text, TextField, useLeaveGuard } from '@/components/ui';
import { applicationSchema, type ApplicationKind, type Submission } from '@/domain/verification';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useMe';
import { toast } from '@/utils/toast';

import { DocumentField } from './DocumentField';
import { TradeCards } from './TradeCards';

interface ApplicationFormProps {
  kind: ApplicationKind;
  /** An earlier try, whose trade reference is offered again. */
  earlier?: Submission;
}

/** A document and a trade reference; from a seller, also what they deal in. */
export function ApplicationForm({ kind, earlier }: ApplicationFormProps) {
  const { t } = useTranslation();
  const { specialties, markets } = useProfile();
  const [apply, { isSuccess }] = useApplyMutation();
  const form = useForm({
    initialValues: { kind, fileUrl: '', reference: earlier?.reference ?? '', specialties, markets },
    schema: applicationSchema,
    async onSubmit(application) {
      await apply(application).unwrap();
      toast(t('joining.application.sent'));
    },
  });
  const { leaveSheet } = useLeaveGuard(form.dirty && !isSuccess);

  return (
    <>
      {kind === 'seller' && (
        <TradeCards specialties={form.field('specialties')} markets={form.field('markets')} />
      )}
      <DocumentField
        title={t(`joining.application.${kind}.document`)}
        help={t(`joining.application.${kind}.help`)}
        {...form.field('fileUrl')}
      />
      <TextField
        optional
        label={t('joining.fields.reference')}
        hint={t('joining.fields.referenceHint')}
        {...form.field('reference')}
      />
      <FormFailure form={form} />
      <Button
        needsConnection
        tone="orange"
        label={t('joining.application.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Text variant="caption" colour="secondary" align="center">
        {t('joining.application.private')}
      </Text>
      {leaveSheet}
    </>
  );
}
