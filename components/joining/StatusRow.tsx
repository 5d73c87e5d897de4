import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { VerificationStatus } from '@/domain/member';

import { StatusBadge } from './StatusBadge';

interface StatusRowProps {
  leading: ReactNode;
  title: string;
  detail?: string;
  status: VerificationStatus;
  onPress(): void;
}

/** A row whose badge moves under the words where it would squeeze them. */
export function StatusRow({ leading, title, detail, status, onPress }: StatusRowProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <Row spread wrap style={styles.middle}>
        <Column gap={0} style={styles.words}>
          <Text weight="semibold">{title}</Text>
          {!!detail && (
            <Text variant="caption" colour="secondary">
              {detail}
            </Text>
          )}
        </Column>
        <Column>
          <StatusBadge status={status} />
        </Column>
      </Row>
      <Icon name="chevron-forward" size={18} colour="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.between },
  middle: { flex: 1, rowGap: SPACE.tight },
  words: { flexShrink: 1 },
});
