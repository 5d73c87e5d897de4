import { View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { isOneOf } from '@/domain/text';
import { SHAPES } from '@/domain/vocabulary';
import { themedStyles } from '@/hooks/useTheme';
import type { FacetOption } from '@/hooks/useVocabulary';

import { ShapeIcon } from './ShapeIcon';

export const TILES_IN_A_ROW = 5;
const HALF_GAP = 3;

export function ShapeTiles({ options }: { options: FacetOption[] }) {
  const styles = useStyles();
  // The line is kept for counts that are still to come, and left out where there will be none.
  const isCounted = options.some((option) => 'note' in option);
  return (
    <Row wrap gap={0} align="stretch" style={styles.tiles}>
      {options.map(({ value, label, count, note, selected, toggle }) => (
        <Touchable
          key={value}
          role="checkbox"
          aria-checked={selected}
          aria-label={note ? `${label}, ${note}` : label}
          onPress={toggle}
          style={styles.cell}
        >
          <View style={[styles.tile, selected && styles.selected]}>
            {isOneOf(SHAPES, value) && (
              <ShapeIcon shape={value} colour={count === 0 && !selected ? 'faint' : 'brand'} />
            )}
            <Text
              weight="semibold"
              align="center"
              colour={selected ? 'brand' : 'text'}
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {label}
            </Text>
            {isCounted && (
              <Text variant="caption" colour="secondary" style={styles.count}>
                {note}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  tiles: { marginHorizontal: -HALF_GAP },
  cell: { width: `${100 / TILES_IN_A_ROW}%`, padding: HALF_GAP, borderRadius: RADIUS.card },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.card,
  },
  selected: {
    borderColor: colours.brand,
    backgroundColor: colours.brandTint,
    boxShadow: `0 0 0 1px ${colours.brand}`,
  },
  name: { marginTop: SPACE.tight, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  count: { marginTop: 'auto', minHeight: 17 },
}));
