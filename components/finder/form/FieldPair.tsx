import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';

export function FieldPair({ children: [left, right] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Row align="flex-start" gap={SPACE.between}>
      <View style={styles.half}>{left}</View>
      <View style={styles.half}>{right}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
