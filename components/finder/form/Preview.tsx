import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { endOfDay } from '@/domain/finder/deadline';
import type { RequirementFields } from '@/domain/finder/types';
import { useProfile } from '@/hooks/useMe';

import { BuyerLine, RequirementBrief } from '../RequirementCard';

/** The card that sellers will get, which also shows how little it says of the buyer. */
export function Preview({ fields }: { fields: RequirementFields }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const closesAt = endOfDay(fields.deadline).toISOString();
  return (
    <Column gap={SPACE.small} role="region" aria-label={t('finder.form.preview')}>
      <Text variant="label" colour="secondary">
        {t('finder.form.preview')}
      </Text>
      <Card>
        <RequirementBrief requirement={{ ...fields, status: 'open', closesAt }} />
        <Divider />
        <BuyerLine buyer={{ ...profile, verified: true }} />
      </Card>
    </Column>
  );
}
