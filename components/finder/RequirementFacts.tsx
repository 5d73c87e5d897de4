import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Icon, IconButton, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { CRITERIA_LISTS, LIST_NAMES } from '@/domain/finder/criteria';
import type { Requirement } from '@/domain/finder/types';
import { useFormat } from '@/hooks/useFormat';
import { useRequirementText } from '@/hooks/useRequirementText';
import { themedStyles } from '@/hooks/useTheme';

import { RequirementBadge, RequirementTitle, TimeLeft } from './RequirementCard';
import { WantedGem } from './WantedGem';

/** A member's own words, on a requirement or a response. */
export function Remark({ text }: { text: string }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Row align="flex-start" style={styles.remark}>
      <Icon name="chatbubble-outline" size={17} colour="secondary" />
      <Text variant="small" selectable style={styles.fill}>
        {text}
      </Text>
    </Row>
  );
}

interface RequirementFactsProps {
  requirement: Requirement;
  /** Starts with only its name and budget, to leave the room to what follows. */
  folded: boolean;
}

/** All that a requirement says. A list that allows anything is left out. */
export function RequirementFacts({ requirement, folded }: RequirementFactsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const text = useRequirementText();
  const [showsAll, setShowsAll] = useState(!folded);

  const facts = [
    ...LIST_NAMES.map((list) => [
      t(`stone.fields.${CRITERIA_LISTS[list]}`),
      text.choices(requirement, list),
    ]),
    [t('stone.fields.growth'), requirement.labGrown ? t('common.labGrown') : ''],
    [t('finder.quantity'), t('finder.pieces', { count: requirement.quantity })],
    [t('finder.deadline'), format.date(requirement.deadline)],
  ].filter(([, value]) => value);

  return (
    <Card style={styles.card}>
      <Row gap={SPACE.between}>
        <WantedGem wanted={requirement} size={56} />
        <Column gap={SPACE.tight} style={styles.fill}>
          <View accessible role="heading" aria-level={2}>
            <RequirementTitle wanted={requirement} variant="section" />
          </View>
          <Row wrap style={styles.standing}>
            <RequirementBadge status={requirement.status} />
            {requirement.status === 'open' && <TimeLeft requirement={requirement} />}
          </Row>
        </Column>
        <IconButton
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          colour="brand"
          size={22}
          label={t(showsAll ? 'finder.detail.fold' : 'finder.detail.unfold')}
          onPress={() => setShowsAll(!showsAll)}
          style={styles.fold}
        />
      </Row>
      <Row spread wrap style={styles.budget}>
        <Text variant="small" colour="secondary">
          {t('finder.totalBudget')}
        </Text>
        <Text variant="row" weight="bold" colour="brand">
          {text.budget(requirement) ?? t('finder.openBudget')}
        </Text>
      </Row>
      {showsAll && (
        <View style={styles.facts}>
          {facts.map(([label, value]) => (
            <View key={label} style={styles.fact}>
              <Text variant="caption" colour="secondary">
                {label}
              </Text>
              <Text variant="label">{value}</Text>
            </View>
          ))}
        </View>
      )}
      {showsAll && <Remark text={requirement.notes} />}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { borderRadius: RADIUS.feature },
  fill: { flex: 1 },
  standing: { rowGap: SPACE.tight },
  fold: { marginHorizontal: -SPACE.between },
  budget: {
    padding: SPACE.between,
    borderRadius: RADIUS.input,
    backgroundColor: colours.brandTint,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.small },
  fact: { width: '50%', paddingRight: SPACE.small },
  remark: { padding: SPACE.between, borderRadius: RADIUS.input, backgroundColor: colours.inset },
}));
