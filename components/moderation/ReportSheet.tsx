import { useTranslation } from 'react-i18next';

import { useReportMutation } from '@/api/endpoints/reports';
import { Banner, Button, Chip, Row, Sheet, Text, TextField } from '@/components/ui';
import { reportSchema, type ReportTarget } from '@/domain/report';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/utils/toast';

const USUAL_REASONS = ['misdescribed', 'fraud', 'abuse', 'spam'] as const;

interface Target {
  type: ReportTarget;
  id: string;
}

export function ReportSheet({ target, onClose }: { target: Target | null; onClose(): void }) {
  return target && <ReportForm key={target.id} target={target} onClose={onClose} />;
}

function ReportForm({ target, onClose }: { target: Target; onClose(): void }) {
  const { t } = useTranslation();
  const [report] = useReportMutation();
  const form = useForm({
    initialValues: { targetType: target.type, targetId: target.id, reason: '' },
    schema: reportSchema,
    async onSubmit(input) {
      await report(input).unwrap();
      onClose();
      toast(t('moderation.sheet.sent'));
    },
  });
  const reason = form.field('reason');

  return (
    <Sheet
      visible
      title={t(`moderation.sheet.${target.type}`)}
      onClose={onClose}
      footer={
        <Button
          needsConnection
          tone="danger"
          label={t('moderation.sheet.send')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text variant="small" colour="secondary">
        {t('moderation.sheet.help')}
      </Text>
      <Row wrap>
        {USUAL_REASONS.map((key) => t(`moderation.reasons.${key}`)).map((label) => (
          <Chip
            key={label}
            icon="add"
            label={label}
            onPress={() => reason.onChange(`${reason.value} ${label}. `.trimStart())}
          />
        ))}
      </Row>
      <TextField multiline label={t('moderation.sheet.reason')} {...reason} />
      <Banner tone="danger" message={form.failure?.message} />
    </Sheet>
  );
}
