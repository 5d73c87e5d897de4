import { LinearGradient } from 'expo-linear-gradient';
import { Children, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TOUCH_TARGET, type ColourName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useColours } from '@/hooks/useTheme';

const FIRST_BARS = 5;

interface BarProps {
  label: string;
  value: number;
  /** The value that would fill the track. */
  of: number;
  note?: string;
  noteColour?: ColourName;
  leading?: ReactNode;
  onPress?(): void;
}

/** A labelled figure over a bar of its size. */
export function Bar({ label, value, of, note, noteColour, leading, onPress }: BarProps) {
  const styles = useStyles();
  const format = useFormat();
  const { violet, brand } = useColours();
  const content = (
    <>
      <Row>
        {leading}
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" colour={noteColour ?? 'secondary'} style={styles.note}>
          {note}
        </Text>
        <Text weight="bold" style={styles.value}>
          {format.number(value)}
        </Text>
      </Row>
      <View style={styles.track}>
        {value > 0 && (
          <LinearGradient
            colors={[violet, brand]}
            start={[0, 0]}
            end={[1, 0]}
            style={[styles.fill, { width: `${Math.min(100, (100 * value) / of)}%` }]}
          />
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.bar}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      {content}
    </Touchable>
  );
}

/** The first few bars, and the rest on request. */
export function BarList({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const bars = Children.toArray(children);
  // A button that hid a single bar would save no room.
  if (bars.length <= FIRST_BARS + 1) return <View>{bars}</View>;
  return (
    <View>
      {showsAll ? bars : bars.slice(0, FIRST_BARS)}
      <Button
        compact
        variant="plain"
        icon={showsAll ? 'chevron-up' : 'chevron-down'}
        label={showsAll ? t('analytics.showFewer') : t('analytics.showAll', { total: bars.length })}
        onPress={() => setShowsAll(!showsAll)}
        style={styles.more}
      />
    </View>
  );
}

const THICKNESS = 7;

const useStyles = themedStyles((colours) => ({
  bar: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: SPACE.tight },
  label: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1, textAlign: 'right' },
  value: { minWidth: 22, textAlign: 'right' },
  track: { height: THICKNESS, borderRadius: RADIUS.round, backgroundColor: colours.inset },
  fill: { height: THICKNESS, minWidth: THICKNESS, borderRadius: RADIUS.round },
  more: { marginBottom: -SPACE.between },
}));
