import { ScrollView, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useIsCramped } from '@/hooks/useTheme';

import type { ChoiceProps } from './Segmented';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, { count?: number }>) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const format = useFormat();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const selected = option.value === value;
          const ink = selected ? 'brand' : 'secondary';
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[
                styles.tab,
                isCramped && styles.cramped,
                options.length === 2 && styles.half,
                selected && styles.selected,
              ]}
            >
              <Text variant="label" colour={ink}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text variant="caption" colour={ink}>
                  {format.number(option.count)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.small,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  cramped: { gap: SPACE.tight, paddingHorizontal: 5 },
  half: { flexBasis: 0 },
  selected: { borderBottomColor: colours.brand },
}));
