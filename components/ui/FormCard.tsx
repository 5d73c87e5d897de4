import { Children, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { Card } from './Card';
import { FieldPlace } from './FormScroller';
import { IconCircle, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface FormCardProps {
  icon: IconName;
  title: string;
  /** Quiet words at the end of the title row. */
  note?: string;
  children: ReactNode;
}

export function FormCard({ icon, title, note, children }: FormCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <IconCircle name={icon} size={32} />
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" colour="secondary">
          {note}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

/** Fields side by side, which stack where each would be narrower than `least`. */
export function FieldRow({
  names,
  least = 136,
  children,
}: ComponentProps<typeof FieldPlace> & { least?: number }) {
  return (
    <FieldPlace names={names} style={styles.row}>
      {Children.map(
        children,
        (field) => field && <View style={{ flexGrow: 1, flexBasis: least }}>{field}</View>,
      )}
    </FieldPlace>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, borderRadius: RADIUS.feature },
  title: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.between, rowGap: 14 },
});
