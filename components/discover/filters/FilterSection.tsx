import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';

interface FilterSectionProps {
  title: string;
  /** What is chosen, as it was understood. */
  echo?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function FilterSection({ title, echo, action, children }: FilterSectionProps) {
  return (
    <View role="group" aria-label={title}>
      <Row style={styles.heading}>
        <Row wrap align="baseline" style={styles.words}>
          <Text variant="row" weight="bold" role="heading" aria-level={3}>
            {title}
          </Text>
          <Text variant="small" weight="medium" colour="brand">
            {echo}
          </Text>
        </Row>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
