import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Screen, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { StockImport } from './useStockImport';

const STEPS = ['file', 'match', 'review', 'photos'] as const;

interface StepsProps {
  step: (typeof STEPS)[number];
  /** Lets the seller go back to a step that is done. */
  onStep?: StockImport['goTo'];
}

function Steps({ step, onStep }: StepsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = STEPS.indexOf(step);
  return (
    <Row gap={6} align="stretch" style={styles.steps}>
      {STEPS.map((name, index) => {
        const label = t(`imports.steps.${name}`);
        const face = (
          <>
            <View style={[styles.bar, index <= current && styles.reached]} />
            <Row gap={2}>
              {index < current && <Icon name="checkmark" size={14} colour="brand" />}
              <Text
                variant="caption"
                weight={index === current ? 'bold' : 'medium'}
                colour={index <= current ? 'brand' : 'secondary'}
                numberOfLines={1}
                style={styles.name}
              >
                {label}
              </Text>
            </Row>
          </>
        );
        return onStep && index < current && name !== 'photos' ? (
          <Touchable
            key={name}
            aria-label={t('imports.steps.backTo', { name: label })}
            onPress={() => onStep(name)}
            style={styles.step}
          >
            {face}
          </Touchable>
        ) : (
          <View key={name} style={styles.step}>
            {face}
          </View>
        );
      })}
    </Row>
  );
}

interface ImportFrameProps extends StepsProps {
  children: ReactNode;
  footer?: ReactNode;
  scroll?: boolean;
}

export function ImportFrame({ step, onStep, ...screen }: ImportFrameProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('imports.title')}
      back="/seller"
      subheader={<Steps step={step} onStep={onStep} />}
      {...screen}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  steps: { paddingHorizontal: SPACE.gutter },
  step: { flex: 1, minHeight: TOUCH_TARGET, gap: 6, paddingTop: SPACE.tight },
  bar: { height: 4, borderRadius: RADIUS.round, backgroundColor: colours.border },
  reached: { backgroundColor: colours.brand },
  name: { flexShrink: 1 },
}));
