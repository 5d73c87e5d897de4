import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';

interface MappingRowProps {
  written: string;
  detail: string;
  children: ReactNode;
}

/** What the file says on the left, and what it is taken for on the right. */
export function MappingRow({ written, detail, children }: MappingRowProps) {
  return (
    <Row style={styles.row}>
      <View style={styles.written}>
        <Text variant="label" numberOfLines={3}>
          {written}
        </Text>
        {!!detail && (
          <Text variant="caption" colour="secondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="arrow-forward" size={16} colour="faint" />
      <View style={styles.meaning}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  written: { flex: 4 },
  meaning: { flex: 5 },
});
