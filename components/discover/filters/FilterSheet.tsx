import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Filters } from '@/domain/search/filters';
import { useDebounced } from '@/hooks/useDebounced';

import { ClearAllButton } from './ClearAllButton';
import { soundFilters, SETTLE_MS } from './control';
import { FilterForm } from './FilterForm';
import { useCounts } from './useCounts';

interface FilterSheetProps {
  applied: Filters;
  onApply(filters: Filters): void;
  onClose(): void;
}

/** Edits a draft, which only its button applies. Mount it to open it. */
export function FilterSheet({ applied, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(applied);
  const sound = useMemo(() => soundFilters(draft), [draft]);
  const { counts } = useCounts(useDebounced(sound, SETTLE_MS));
  const total = counts?.total;

  function buttonLabel() {
    if (!sound) return t('discover.filters.faulty');
    if (total === undefined) return t('discover.filters.show');
    return total > 0
      ? t('discover.filters.showTotal', { count: total })
      : t('discover.filters.showNone');
  }

  function apply() {
    if (sound) onApply(sound);
    onClose();
  }

  return (
    <Sheet
      visible
      tall
      title={t('discover.filters.title')}
      onClose={onClose}
      action={<ClearAllButton filters={draft} onChange={setDraft} />}
      footer={<Button label={buttonLabel()} disabled={!sound} onPress={apply} />}
    >
      <View style={styles.form}>
        <FilterForm control={{ filters: draft, counts, onChange: setDraft }} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { marginTop: -SPACE.between } });
