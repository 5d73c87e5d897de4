import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncomingRequirementQuery, useMarkOpenedMutation } from '@/api/endpoints/offers';
import { CompanyRow } from '@/components/finder/CompanyRow';
import { RequirementFacts } from '@/components/finder/RequirementFacts';
import { useReadNoticesAbout } from '@/components/notices/useReadNoticesAbout';
import { Button, Card, QueryView, Screen, showableData } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { OwnMatches } from './OwnMatches';
import { canRespond, respondLabel } from './respond/labels';
import { SentOffer } from './SentOffer';

export function IncomingRequirementScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useIncomingRequirementQuery(id);
  const [markOpened] = useMarkOpenedMutation();
  const loaded = showableData(query);
  const isNew = loaded?.isNew;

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
            onPress={() => router.push(`/seller/respond/${id}`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(requirement) => (
          <>
            <Card>
              <CompanyRow company={requirement.buyer} when={format.moment(requirement.createdAt)} />
            </Card>
            {requirement.response && (
              <SentOffer offer={requirement.response} requirement={requirement} />
            )}
            <RequirementFacts requirement={requirement} />
            {canRespond(requirement) && <OwnMatches requirement={requirement} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
