import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';

import { RADIUS, SPACE } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

import { Card } from './Card';
import { Column } from './Layout';

const Shimmer = createShimmerPlaceholder(LinearGradient);
const SWEEP_WIDTH = 400;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADIUS.badge,
  style,
}: SkeletonProps) {
  const { inset, border } = useColours();
  return (
    <View
      aria-hidden
      style={[styles.block, { width, height, borderRadius: radius, backgroundColor: inset }, style]}
    >
      <Shimmer
        width={SWEEP_WIDTH}
        shimmerColors={[inset, border, inset]}
        shimmerStyle={styles.sweep}
      />
    </View>
  );
}

/** Stands in for a list of cards. */
export function RowsSkeleton({ rows = 5 }: { rows?: number }) {
  const { t } = useTranslation();
  return (
    <Column role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={RADIUS.card} />
          <Column gap={SPACE.small} style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="85%" height={10} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden' },
  sweep: { width: '100%', height: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1 },
});
