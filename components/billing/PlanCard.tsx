import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StorePlan } from '@/api/billing';
import { Badge, Icon, Points, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, SPACE } from '@/constants/theme';
import type { Plan } from '@/domain/member';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

const BENEFITS = {
  buyer: ['search', 'finder', 'messages'],
  pro: ['everything', 'sell', 'analytics'],
} as const;

interface PlanCardProps {
  plan: Plan;
  offer?: StorePlan;
  isCurrent: boolean;
  selected: boolean;
  onPress(): void;
}

export function PlanCard({ plan, offer, isCurrent, selected, onPress }: PlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <Row>
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          colour={selected ? 'brand' : 'placeholder'}
        />
        <Row wrap style={styles.fill}>
          <Text variant="section">{t(`billing.plans.${plan}`)}</Text>
          {isCurrent && <Badge tone="green" label={t('billing.current')} style={styles.badge} />}
        </Row>
        {offer && (
          <View>
            <Text variant="title" colour="brand" align="right">
              {format.money(offer.price, offer.currency)}
            </Text>
            <Text variant="caption" colour="secondary" align="right">
              {t('billing.perMonth')}
            </Text>
          </View>
        )}
      </Row>
      <Points points={BENEFITS[plan].map((benefit) => t(`billing.benefits.${benefit}`))} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    gap: SPACE.small,
    padding: 14,
    borderWidth: 2,
    borderColor: colours.border,
    borderRadius: RADIUS.feature,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.brand, boxShadow: SHADOWS.card },
  fill: { flex: 1 },
  badge: { alignSelf: 'center' },
}));
