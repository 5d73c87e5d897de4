import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Filters } from '@/domain/search/filters';
import type { SearchCounts } from '@/domain/search/types';
import { useDebounced } from '@/hooks/useDebounced';
import { themedStyles } from '@/hooks/useTheme';

import { ClearAllButton } from './ClearAllButton';
import { PATIENCE_MS, SETTLE_MS, soundFilters } from './control';
import { FilterForm } from './FilterForm';

export const PANEL_WIDTH = 340;

interface FilterPanelProps {
  applied: Filters;
  counts: SearchCounts | undefined;
  onApply(filters: Filters): void;
}

/** The filters beside the results. With the cards in view, each sound change applies by itself. */
export const FilterPanel = memo(function FilterPanel({
  applied,
  counts,
  onApply,
}: FilterPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [edit, setEdit] = useState<{ over: Filters; draft: Filters }>();
  const filters = edit?.over === applied ? edit.draft : applied;
  const onChange = (draft: Filters) => setEdit({ over: applied, draft });

  const settled = useDebounced(edit, SETTLE_MS);
  useEffect(() => {
    const sound = settled?.over === applied && soundFilters(settled.draft);
    if (sound) onApply(sound);
  }, [settled, applied, onApply]);
  const isHeldUp = useDebounced(!soundFilters(filters), PATIENCE_MS);

  return (
    <View role="complementary" aria-label={t('discover.filters.title')} style={styles.panel}>
      <Row spread style={styles.heading}>
        <Text variant="title" role="heading" aria-level={2}>
          {t('discover.filters.title')}
        </Text>
        <ClearAllButton filters={filters} onChange={onChange} />
      </Row>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <FilterForm control={{ filters, counts, onChange }} />
      </ScrollView>
      {isHeldUp && (
        <View style={styles.fault}>
          <Banner tone="danger" message={t('discover.filters.faulty')} />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  panel: {
    width: PANEL_WIDTH,
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  heading: {
    minHeight: 56,
    marginHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  fault: { padding: SPACE.small },
  form: { padding: SPACE.gutter, paddingTop: SPACE.tight },
}));
