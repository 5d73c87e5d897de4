import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { AttributeValue } from '@/components/detail/AttributeTable';
import { Badge, centred, IconCircle, Text, Touchable } from '@/components/ui';
import { CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { useBackToDiscover } from '@/hooks/useBackToDiscover';
import { useScreenWidth } from '@/hooks/useScreenInsets';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import type { ComparedStone } from '@/store/compare';

import { ColumnHead } from './ColumnHead';
import type { ComparisonRow } from './useComparison';

const LABEL_WIDTH = { narrow: 110, wide: 180 };
const LEAST_COLUMN_WIDTH = 124;

interface CompareTableProps {
  compared: ComparedStone[];
  rows: ComparisonRow[];
}

/** The pictures stay put as the rows scroll up, and the labels as the columns scroll sideways. */
export function CompareTable({ compared, rows }: CompareTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH[isWide ? 'wide' : 'narrow'] * fontScale;
  const share = (useScreenWidth(CONTENT_WIDTH.wide) - labelWidth) / compared.length;
  const width = Math.max(LEAST_COLUMN_WIDTH * fontScale, share);
  const [translateX] = useState(() => new Animated.Value(0));

  const pinned = (content: ReactNode, differs = false) => (
    <Animated.View
      role="rowheader"
      style={[
        styles.label,
        differs && styles.differing,
        { width: labelWidth, transform: [{ translateX }] },
      ]}
    >
      {content}
    </Animated.View>
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      snapToInterval={width}
      decelerationRate="fast"
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: translateX } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
      style={centred('wide')}
    >
      <View role="table" aria-label={t('stone.compare.title')}>
        <View role="row" style={styles.row}>
          {pinned(<Vacancies filled={compared.length} />)}
          {compared.map((stone) => (
            <View key={stone.id} role="columnheader" style={{ width }}>
              <ColumnHead compared={stone} />
            </View>
          ))}
        </View>
        <ScrollView role="rowgroup" tabIndex={0} showsVerticalScrollIndicator={false}>
          {rows.map(({ attribute, differs, cells }) => (
            <View key={attribute} role="row" style={[styles.row, differs && styles.differing]}>
              {pinned(
                <>
                  <Text
                    variant={isWide ? 'small' : 'caption'}
                    weight={differs ? 'semibold' : 'regular'}
                    colour={differs ? 'brand' : 'secondary'}
                  >
                    {t(`stone.fields.${attribute}`)}
                  </Text>
                  {differs && (
                    <View
                      accessible
                      role="img"
                      aria-label={t('stone.compare.differs')}
                      style={styles.mark}
                    />
                  )}
                </>,
                differs,
              )}
              {cells.map((cell, column) => (
                <View key={column} role="cell" style={[styles.cell, { width }]}>
                  {cell && (
                    <AttributeValue
                      stone={cell.stone}
                      attribute={attribute}
                      value={cell.value}
                      weight={differs ? 'medium' : 'regular'}
                      colour={differs ? 'text' : 'secondary'}
                    />
                  )}
                  {cell?.isLowest && <Badge solid tone="green" label={t('stone.compare.lowest')} />}
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

/** The table's corner: how full it is, and the way to more stones while there is room. */
function Vacancies({ filled }: { filled: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const browse = useBackToDiscover();
  return (
    <>
      {filled < LIMITS.comparedStones && (
        <Touchable onPress={browse} style={styles.add}>
          <IconCircle name="add" size={44} />
          <Text variant="caption" weight="semibold" colour="brand">
            {t('stone.compare.addMore')}
          </Text>
        </Touchable>
      )}
      <Text variant="caption" colour="secondary">
        {t('stone.position', { position: filled, total: LIMITS.comparedStones })}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colours.border },
  label: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.tight,
    paddingVertical: SPACE.small,
    borderRightWidth: 1,
    borderRightColor: colours.border,
    backgroundColor: colours.plain,
  },
  differing: { backgroundColor: colours.brandTint },
  mark: {
    position: 'absolute',
    left: 6,
    width: 5,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colours.brand,
  },
  cell: { minHeight: 40, justifyContent: 'center', gap: 2, padding: SPACE.small },
  add: { gap: SPACE.tight },
}));
