import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchingStonesInfiniteQuery } from '@/api/endpoints/finder';
import { useIncomingRequirementQuery, useMarkOpenedMutation } from '@/api/endpoints/offers';
import { CompanyRow } from '@/components/finder/CompanyRow';
import { RequirementFacts } from '@/components/finder/RequirementFacts';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useReadNoticesAbout } from '@/components/notices/useReadNoticesAbout';
import { Button, Card, IconButton, QueryView, Screen, showableData } from '@/components/ui';
import type { Requirement } from '@/domain/finder/types';
import { useFormat } from '@/hooks/useFormat';

import { OwnMatches } from './OwnMatches';
import { canRespond, respondLabel } from './respond/labels';
import { SentOffer } from './SentOffer';

function BuyerCard({ requirement: { buyer, createdAt } }: { requirement: Requirement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [reporting, setReporting] = useState(false);
  return (
    <Card>
      <CompanyRow
        company={buyer}
        when={format.moment(createdAt)}
        trailing={
          <IconButton
            icon="flag-outline"
            size={20}
            colour="secondary"
            label={t('moderation.sheet.user')}
            onPress={() => setReporting(true)}
          />
        }
      />
      <ReportSheet
        target={reporting ? { type: 'user', id: buyer.id } : null}
        onClose={() => setReporting(false)}
      />
    </Card>
  );
}

export function IncomingRequirementScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useIncomingRequirementQuery(id);
  const [markOpened] = useMarkOpenedMutation();
  const loaded = showableData(query);
  const isNew = loaded?.isNew;
  const hasOneToOffer = loaded?.matchCount === 1 && !loaded.response;
  const matches = useMatchingStonesInfiniteQuery(id, { skip: !hasOneToOffer });
  const onlyMatch = matches.currentData?.pages[0]?.items[0];

  useReadNoticesAbout(id);
  useEffect(() => {
    if (isNew) void markOpened(id);
  }, [id, isNew, markOpened]);

  return (
    <Screen
      title={t('finder.requirement')}
      back="/seller/incoming"
      footer={
        loaded &&
        canRespond(loaded) && (
          <Button
            label={t(respondLabel(loaded))}
            icon={loaded.response?.status === 'sent' ? 'create' : 'pricetag'}
            onPress={() =>
              router.push({
                pathname: '/seller/respond/[id]',
                params: { id, ...(onlyMatch && { listingId: onlyMatch.id }) },
              })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {(requirement) => (
          <>
            <BuyerCard requirement={requirement} />
            <RequirementFacts requirement={requirement} folded={!!requirement.response} />
            {requirement.response && (
              <SentOffer offer={requirement.response} requirement={requirement} />
            )}
            {canRespond(requirement) && <OwnMatches requirement={requirement} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
