import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { CONTENT_WIDTH, SPACE, type ContentWidth } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

import { Text } from './Text';

/** Keeps content at a readable width, in the middle of a wide window. */
export const centred = (width: ContentWidth): ViewStyle => ({
  width: '100%',
  maxWidth: CONTENT_WIDTH[width],
  alignSelf: 'center',
});

export function Column({ gap = SPACE.between, style, ...props }: ViewProps & { gap?: number }) {
  return <View style={[{ gap }, style]} {...props} />;
}

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  spread?: boolean;
  wrap?: boolean;
}

export function Row({
  gap = SPACE.small,
  align = 'center',
  spread,
  wrap,
  style,
  ...props
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap, alignItems: align },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColours().border }} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column style={styles.section}>
      <Row spread>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  section: { marginTop: SPACE.section - SPACE.between },
  title: { flexShrink: 1 },
});
