import { useTranslation } from 'react-i18next';

import { useDecideReportMutation } from '@/api/endpoints/reports';
import { Banner, Button, Sheet, Text, TextField } from '@/components/ui';
import { rulingSchema, type Report } from '@/domain/report';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/utils/toast';

export function RevokeSheet({ report, onClose }: { report: Report; onClose(): void }) {
  const { t } = useTranslation();
  const [decide] = useDecideReportMutation();
  const title = t('moderation.actions.revoke');
  const form = useForm({
    initialValues: { action: 'revoke', reason: '' },
    schema: rulingSchema,
    async onSubmit(ruling) {
      await decide({ ...ruling, id: report.id }).unwrap();
      onClose();
      toast(t('moderation.outcomes.revoke'));
    },
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          needsConnection
          tone="danger"
          label={title}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text colour="secondary">
        {t('moderation.revoke.help', { name: report.accused.companyName })}
      </Text>
      <TextField multiline label={t('moderation.revoke.reason')} {...form.field('reason')} />
      <Banner tone="danger" message={form.failure?.message} />
    </Sheet>
  );
}
