import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompanyName } from '@/components/access/CompanyName';
import { Badge, Card, Divider, Icon, Row, Text, type TextProps } from '@/components/ui';
import { SPACE, type Tone } from '@/constants/theme';
import type { RequirementStatus } from '@/domain/finder/statuses';
import type { Requirement, RequirementFields, RequirementName } from '@/domain/finder/types';
import type { Company } from '@/domain/member';
import type { Instant } from '@/domain/wire';
import { useRequirementText } from '@/hooks/useRequirementText';
import { dotted } from '@/hooks/useStoneText';
import { useVocabulary } from '@/hooks/useVocabulary';

import { WantedGem } from './WantedGem';

type Posted = RequirementFields & Pick<Requirement, 'status' | 'closesAt'>;

const URGENT_DAYS = 3;

const STATUS_TONES: Record<RequirementStatus, Tone> = {
  open: 'green',
  fulfilled: 'brand',
  closed: 'neutral',
  expired: 'warning',
};

const wholeDaysUntil = (moment: Instant) =>
  Math.floor((Date.parse(moment) - Date.now()) / millisecondsInDay);

export function RequirementBadge({ status }: { status: RequirementStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`finder.status.${status}`)} />;
}

/** The days left while it is open, and how it ended after that. */
export function TimeLeft({ requirement }: { requirement: Posted }) {
  const { t } = useTranslation();
  if (requirement.status !== 'open') return <RequirementBadge status={requirement.status} />;
  const count = wholeDaysUntil(requirement.closesAt);
  const ink = count <= URGENT_DAYS ? 'orange' : 'secondary';
  return (
    <Row gap={SPACE.tight}>
      <Icon name="time-outline" size={15} colour={ink} />
      <Text variant="caption" weight="medium" colour={ink}>
        {count > 0 ? t('finder.daysLeft', { count }) : t('finder.lastDay')}
      </Text>
    </Row>
  );
}

/** In two parts, so that the weight moves to a second line whole. */
export function RequirementTitle({
  wanted,
  variant,
}: {
  wanted: RequirementName;
  variant: TextProps['variant'];
}) {
  const text = useRequirementText();
  const weight = text.weight(wanted);
  return (
    <Row wrap gap={0}>
      <Text variant={variant} style={styles.shrink}>
        {text.name(wanted)}
        {weight && ' · '}
      </Text>
      <Text variant={variant}>{weight}</Text>
    </Row>
  );
}

/** What every card of a requirement begins with: the stone, the budget and the time left. */
export function RequirementBrief({ requirement }: { requirement: Posted }) {
  const { t } = useTranslation();
  const text = useRequirementText();
  const budget = text.budget(requirement);
  const pieces = requirement.quantity;
  return (
    <>
      <Row gap={SPACE.between}>
        <WantedGem wanted={requirement} />
        <View style={styles.fill}>
          <RequirementTitle wanted={requirement} variant="row" />
          <Text variant="caption" colour="secondary" numberOfLines={2}>
            {dotted(pieces > 1 && t('common.pieces', { pieces }), text.summary(requirement))}
          </Text>
        </View>
      </Row>
      <Row spread wrap>
        <Text weight={budget ? 'bold' : 'medium'} colour={budget ? 'brand' : 'secondary'}>
          {budget ?? t('finder.openBudget')}
        </Text>
        <TimeLeft requirement={requirement} />
      </Row>
    </>
  );
}

export function BuyerLine({ buyer }: { buyer: Company }) {
  const { country } = useVocabulary();
  return (
    <Row spread wrap>
      <CompanyName company={buyer} variant="small" weight="medium" />
      <Text variant="caption" colour="secondary">
        {country(buyer.country)}
      </Text>
    </Row>
  );
}

interface RequirementCardProps {
  requirement: Requirement;
  unread?: boolean;
  /** Under the buyer's name. */
  children?: ReactNode;
}

/** A requirement in a seller's list. It opens the page on which they can respond. */
export function RequirementCard({ requirement, unread, children }: RequirementCardProps) {
  return (
    <Card unread={unread} onPress={() => router.push(`/seller/incoming/${requirement.id}`)}>
      <RequirementBrief requirement={requirement} />
      <Divider />
      <BuyerLine buyer={requirement.buyer} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
