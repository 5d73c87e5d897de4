import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudienceQuery } from '@/api/endpoints/analytics';
import { Chip, Row, Skeleton, Text } from '@/components/ui';
import {
  SMALLEST_VIEWER_GROUP,
  type Audience,
  type PeriodDays,
  type ViewerGroups,
} from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';
import { useVocabulary } from '@/hooks/useVocabulary';

import { Bar, BarList } from './Bars';
import { Panel } from './Panel';
import { SteadyView } from './SteadyView';

const TRAITS = ['countries', 'companyTypes'] as const;

export function AudiencePanel({ days }: { days: PeriodDays }) {
  const { t } = useTranslation();
  const query = useAudienceQuery(days);
  return (
    <Panel
      title={t('analytics.audience.title')}
      help={t('analytics.audience.help', { least: SMALLEST_VIEWER_GROUP })}
    >
      <SteadyView query={query} skeleton={<Skeleton height={180} />}>
        {(audience) => <Viewers {...audience} />}
      </SteadyView>
    </Panel>
  );
}

function Viewers({ viewers, countries, companyTypes }: Audience) {
  const { t } = useTranslation();
  const format = useFormat();
  const { term, country } = useVocabulary();
  const [trait, setTrait] = useState<(typeof TRAITS)[number]>('countries');

  function barsOf<Key extends string>(groups: ViewerGroups<Key>, name: (key: Key) => string) {
    if (groups.named.length === 0) {
      return (
        <Text variant="small" colour="secondary">
          {t('analytics.audience.tooFew', { count: viewers })}
        </Text>
      );
    }
    const bars = [
      ...groups.named.map((group) => ({ label: name(group.key), value: group.viewers })),
      { label: t('analytics.audience.others'), value: groups.others },
    ].filter(({ value }) => value > 0);
    const largest = Math.max(...bars.map(({ value }) => value));
    return (
      <BarList key={trait}>
        {bars.map((bar) => (
          <Bar key={bar.label} {...bar} of={largest} note={format.percent(bar.value / viewers)} />
        ))}
      </BarList>
    );
  }

  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('analytics.audience.title')}>
        {TRAITS.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`analytics.audience.${each}`)}
            selected={each === trait}
            onPress={() => setTrait(each)}
          />
        ))}
      </Row>
      {trait === 'countries'
        ? barsOf(countries, country)
        : barsOf(companyTypes, (key) => term('companyType', key))}
    </>
  );
}
