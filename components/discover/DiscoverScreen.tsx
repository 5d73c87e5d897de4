import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { CompareLink } from '@/components/compare/CompareLink';
import { NoticeBell } from '@/components/notices/NoticeBell';
import { Wordmark } from '@/components/shell/Wordmark';
import { IconButton, Row, Screen } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { ChipBar } from './ChipBar';
import { FilterPanel, PANEL_WIDTH } from './filters/FilterPanel';
import { FilterSheet } from './filters/FilterSheet';
import { useCounts } from './filters/useCounts';
import { PromptList } from './PromptList';
import { Results } from './Results';
import { SearchBar } from './SearchBar';
import { SpeciesMenu } from './SpeciesMenu';
import { usePrompts } from './usePrompts';
import { useSearch } from './useSearch';

function Shortcuts() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={2} style={styles.shortcuts}>
      <CompareLink />
      <IconButton
        icon="heart-outline"
        label={t('discover.shortlist.title')}
        onPress={() => router.push('/shortlist')}
      />
      <NoticeBell />
    </Row>
  );
}

export function DiscoverScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const search = useSearch();
  const prompts = usePrompts(search);
  const { counts, exact, refetch } = useCounts(search.asked);
  const [sheetOpen, setSheetOpen] = useState(false);
  const control = { filters: search.filters, counts, onChange: search.apply };

  function openFilters() {
    Keyboard.dismiss();
    setSheetOpen(true);
  }

  // A wide window has the wordmark in its side rail.
  const header = isWide ? null : (
    <Row spread style={styles.wordmarkRow}>
      <Wordmark />
      <Shortcuts />
    </Row>
  );

  const searchRow = (
    <Row style={[styles.searchRow, isWide && styles.wideSearchRow]}>
      <SearchBar search={search} prompts={prompts} menu={<SpeciesMenu control={control} />} />
      {isWide && <Shortcuts />}
    </Row>
  );

  return (
    <Screen
      plain
      title={t('common.tabs.discover')}
      header={header}
      subheader={searchRow}
      width="full"
      scroll={false}
    >
      <Row gap={0} align="stretch" style={styles.fill}>
        {isWide && <FilterPanel applied={search.asked} counts={counts} onApply={search.apply} />}
        <View style={[styles.fill, isWide && styles.besidePanel]}>
          <ChipBar control={control} isTyping={search.isTyping} onOpenFilters={openFilters} />
          <View style={styles.results}>
            <Results
              filters={search.asked}
              sort={search.sort}
              counts={exact}
              onRefresh={refetch}
              fromDamagedLink={search.isDamaged}
              onChange={search.apply}
            />
            {!isWide && <PromptList prompts={prompts} />}
          </View>
        </View>
        {isWide && <PromptList prompts={prompts} maxWidth={PANEL_WIDTH - SPACE.section} />}
      </Row>
      {sheetOpen && (
        <FilterSheet
          applied={search.filters}
          onApply={search.run}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  wordmarkRow: { minHeight: 56, paddingHorizontal: SPACE.gutter },
  shortcuts: { marginRight: -SPACE.small },
  searchRow: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.small },
  wideSearchRow: {
    paddingTop: SPACE.between,
    paddingBottom: SPACE.between,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  besidePanel: { paddingTop: SPACE.small },
  results: { flex: 1, marginTop: SPACE.tight },
}));
