import { useTranslation } from 'react-i18next';

import { useDecideReviewMutation } from '@/api/endpoints/verifications';
import { FormFailure } from '@/components/auth/FormFailure';
import { Button, Chip, Row, Sheet, Text, TextField } from '@/components/ui';
import { decisionSchema, type Decision, type Review } from '@/domain/verification';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/utils/toast';

const COMMON_REASONS = ['unreadable', 'otherName', 'expired', 'wrongDocument'] as const;

export interface Verdict {
  review: Review;
  decision: Decision['decision'];
}

/** A decision is final, so it is confirmed here; a rejection also takes its reason. */
export function DecisionSheet({ review, decision, onClose }: Verdict & { onClose(): void }) {
  const { t } = useTranslation();
  const [decideReview] = useDecideReviewMutation();
  const { id, kind, companyName } = review;
  const isRejection = decision === 'rejected';
  const form = useForm({
    initialValues: { decision, reason: '' },
    schema: decisionSchema,
    async onSubmit(input) {
      await decideReview({ id, ...input }).unwrap();
      onClose();
      toast(t(`review.${decision}.done`, { companyName }));
    },
  });
  const reason = form.field('reason');

  return (
    <Sheet
      visible
      title={t(`review.${decision}.title`, { companyName })}
      onClose={onClose}
      footer={
        <Button
          needsConnection
          tone={isRejection ? 'danger' : 'brand'}
          label={t(`review.${decision}.submit`)}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text colour="secondary">
        {isRejection ? t('review.rejected.effect') : t(`review.approved.effect.${kind}`)}
      </Text>
      {isRejection && (
        <>
          <Row wrap>
            {COMMON_REASONS.map((name) => {
              const sentence = t(`review.reasons.${name}.text`);
              const isGiven = reason.value.includes(sentence);
              const next = isGiven
                ? reason.value.replace(sentence, '')
                : `${reason.value} ${sentence}`;
              return (
                <Chip
                  key={name}
                  label={t(`review.reasons.${name}.label`)}
                  selected={isGiven}
                  onPress={() => reason.onChange(next.trim())}
                />
              );
            })}
          </Row>
          <TextField multiline label={t('review.reason')} {...reason} />
        </>
      )}
      <FormFailure form={form} />
    </Sheet>
  );
}
