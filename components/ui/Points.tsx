import { StyleSheet } from 'react-native';

import type { ColourName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface PointsProps {
  points: string[];
  icon?: IconName;
  colour?: ColourName;
}

/** A short list, with green ticks unless told otherwise. */
export function Points({ points, icon = 'checkmark-circle', colour = 'green' }: PointsProps) {
  return (
    <Column role="list">
      {points.map((point) => (
        <Row key={point} role="listitem" align="flex-start">
          <Icon name={icon} colour={colour} />
          <Text variant="small" style={styles.words}>
            {point}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
