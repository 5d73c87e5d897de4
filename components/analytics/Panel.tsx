import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsWide } from '@/hooks/useTheme';

interface PanelProps {
  title: string;
  /** Says how its figures are counted. */
  help?: string;
  children: ReactNode;
}

/** A card with a heading. */
export function Panel({ title, help, children }: PanelProps) {
  return (
    <Card style={styles.panel}>
      <View>
        <Text variant="row" weight="bold" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!help && (
          <Text variant="caption" colour="secondary">
            {help}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

/** Columns in a wide window, and one under another on a phone. `level` evens their heights. */
export function SideBySide({ level, children }: { level?: boolean; children: ReactNode }) {
  if (!useIsWide()) return <Column>{children}</Column>;
  return (
    <Row gap={SPACE.between} align={level ? 'stretch' : 'flex-start'}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACE.tight, borderRadius: RADIUS.feature },
  column: { flex: 1, gap: SPACE.between },
});
