import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const STEPS = ['account', 'company', 'verification', 'plan'] as const;

/** How far a newcomer has come, drawn on the hero's gradient. */
export function JoiningProgress({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reached = STEPS.indexOf(step);
  return (
    <Column gap={SPACE.small} style={styles.frame}>
      <Row gap={6}>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index > reached && styles.ahead]} />
        ))}
      </Row>
      <Text variant="caption" weight="semibold" colour="onFill">
        {t('joining.progress', { step: reached + 1, steps: STEPS.length })}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { alignItems: 'center', marginTop: SPACE.between, marginBottom: -SPACE.small },
  segment: { width: 36, height: 4, borderRadius: RADIUS.round, backgroundColor: colours.onFill },
  ahead: { opacity: 0.3 },
}));
