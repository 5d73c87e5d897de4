import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconCircle, Row, Text, type IconName } from '@/components/ui';
import { SPACE, type Tone } from '@/constants/theme';

const LOOKS = {
  ahead: { tone: 'neutral' },
  current: { tone: 'brand' },
  waiting: { tone: 'warning', name: 'time-outline' },
  failed: { tone: 'danger', name: 'alert' },
  done: { tone: 'green', name: 'checkmark' },
} satisfies Record<string, { tone: Tone; name?: IconName }>;

type StepState = keyof typeof LOOKS;

interface StepProps {
  state: StepState;
  icon: IconName;
  title: string;
  detail: string;
  children?: ReactNode;
}

/** One stage of joining or of becoming a seller, with whatever it asks for. */
export function Step({ state, icon, title, detail, children }: StepProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={SPACE.between}>
        <View accessible role="img" aria-label={t(`joining.stepState.${state}`)}>
          <IconCircle {...{ name: icon, ...LOOKS[state] }} />
        </View>
        <View style={styles.words}>
          <Text weight="semibold" colour={state === 'ahead' ? 'secondary' : 'text'}>
            {title}
          </Text>
          <Text variant="caption" colour="secondary">
            {detail}
          </Text>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
