import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, SPACE } from '@/constants/theme';
import { ROW_OUTCOMES, type ImportCounts, type RowOutcome } from '@/domain/imports';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

const INKS = { new: 'green', changed: 'brand', unchanged: 'text', faulty: 'danger' } as const;
const FOUR_ACROSS_FROM = 370;

interface OutcomeTilesProps {
  counts: ImportCounts;
  /** With these, the tiles are tabs. */
  selected?: RowOutcome;
  onSelect?(outcome: RowOutcome): void;
}

export function OutcomeTiles({ counts, selected, onSelect }: OutcomeTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const tile = [styles.tile, width / fontScale < FOUR_ACROSS_FROM && styles.half];
  return (
    <View
      role={onSelect ? 'tablist' : 'group'}
      aria-label={t('imports.review.tabs')}
      style={styles.tiles}
    >
      {ROW_OUTCOMES.map((outcome) => {
        const isSelected = outcome === selected;
        const face = (
          <>
            <Text variant="title" colour={counts[outcome] > 0 ? INKS[outcome] : 'placeholder'}>
              {format.number(counts[outcome])}
            </Text>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              colour={isSelected ? 'text' : 'secondary'}
            >
              {t(`imports.review.outcomes.${outcome}`)}
            </Text>
          </>
        );
        return onSelect ? (
          <Touchable
            key={outcome}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(outcome)}
            style={[tile, isSelected && styles.selected]}
          >
            {face}
          </Touchable>
        ) : (
          <View key={outcome} style={tile}>
            {face}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
    boxShadow: SHADOWS.card,
  },
  half: { flexBasis: '40%' },
  selected: { borderColor: colours.brand },
}));
