import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewsInfiniteQuery } from '@/api/endpoints/verifications';
import { EmptyState, PagedList } from '@/components/ui';
import type { ReviewList } from '@/domain/verification';

import { DecisionSheet, type Verdict } from './DecisionSheet';
import { DecidedCard, WaitingCard } from './ReviewCards';

export function SubmissionQueue({ list }: { list: ReviewList }) {
  const { t } = useTranslation();
  const query = useReviewsInfiniteQuery(list);
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item: review }) =>
          list === 'decided' ? (
            <DecidedCard review={review} />
          ) : (
            <WaitingCard
              review={review}
              onDecide={(decision) => setVerdict({ review, decision })}
            />
          )
        }
        empty={
          <EmptyState
            icon={list === 'decided' ? 'file-tray-outline' : 'checkmark-done-outline'}
            title={t(`review.empty.${list}.title`)}
            help={t(`review.empty.${list}.help`)}
          />
        }
      />
      {verdict && <DecisionSheet {...verdict} onClose={() => setVerdict(null)} />}
    </>
  );
}
