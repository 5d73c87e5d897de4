import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentThumbnail } from '@/components/joining/DocumentThumbnail';
import { StatusBadge } from '@/components/joining/StatusBadge';
import { Banner, Button, Card, Column, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Decision, Review } from '@/domain/verification';
import type { Instant } from '@/domain/wire';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useMe';
import { useIsWide } from '@/hooks/useTheme';

import { ReviewFacts } from './ReviewFacts';
import { ReviewHeading } from './ReviewHeading';

function useDateAndTime(instant: Instant): string {
  const format = useFormat();
  return `${format.date(instant)}, ${format.date(instant, 'time')}`;
}

interface WaitingCardProps {
  review: Review;
  onDecide(decision: Decision['decision']): void;
}

/** In a wide window the document is large enough to read beside the facts. */
export function WaitingCard({ review, onDecide }: WaitingCardProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isOwn = useAccount().id === review.applicant.id;
  const caption = t('review.sent', { when: useDateAndTime(review.submittedAt) });
  const { fileUrl, companyName } = review;
  const look = { compact: true, variant: 'tinted', style: styles.fill } as const;

  return (
    <Card style={styles.card}>
      {isWide && !!fileUrl && (
        <DocumentThumbnail {...{ fileUrl, companyName }} width={280} height={360} />
      )}
      <Column style={styles.fill}>
        <ReviewHeading review={review} caption={caption} withPicture={!isWide} />
        {review.nameInUse && <Banner tone="warning" message={t('review.nameInUse')} />}
        {!fileUrl && <Banner tone="warning" message={t('review.noDocument')} />}
        <Banner
          tone="neutral"
          icon="refresh"
          title={t('review.rejectedBefore')}
          message={review.earlierReason}
        />
        <ReviewFacts review={review} />
        {isOwn ? (
          <Banner message={t('review.refusals.own_submission')} />
        ) : (
          <Row style={styles.actions}>
            <Button
              tone="danger"
              icon="close"
              label={t('review.rejected.action')}
              onPress={() => onDecide('rejected')}
              {...look}
            />
            <Button
              tone="green"
              icon="checkmark"
              label={t('review.approved.action')}
              onPress={() => onDecide('approved')}
              {...look}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}

export function DecidedCard({ review }: { review: Review }) {
  const { t } = useTranslation();
  const caption = t('review.decidedBy', {
    name: review.decidedByName ?? t('review.formerReviewer'),
    when: useDateAndTime(review.decidedAt ?? review.submittedAt),
  });
  return (
    <Card>
      <ReviewHeading
        withPicture
        review={review}
        caption={caption}
        badge={<StatusBadge status={review.status} />}
      />
      <Banner tone="neutral" icon="chatbox-ellipses-outline" message={review.reason} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACE.gutter },
  fill: { flex: 1 },
  actions: { marginTop: 'auto' },
});
