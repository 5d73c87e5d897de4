import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Banner, Button, centred, Column, EmptyState, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { PreviewRow, RowOutcome } from '@/domain/imports';

import { FaultyRowsButton } from './FaultyRowsButton';
import { ImportFrame } from './ImportFrame';
import type { StepProps } from './MatchStep';
import { OutcomeTiles } from './OutcomeTiles';
import { changedFields, PreviewCard } from './PreviewCard';
import { someOf } from './someOf';
import { openQuestions } from './useStockImport';

const FIRST_SHOWN: RowOutcome[] = ['changed', 'new', 'faulty'];

const clearsSomething = (row: PreviewRow) =>
  row.outcome === 'changed' && changedFields(row).some(({ isCleared }) => isCleared);
const hasNote = (row: PreviewRow) => row.outcome !== 'faulty' && row.notices.length > 0;
const urgencyOf = (row: PreviewRow) => (clearsSomething(row) ? 2 : Number(hasNote(row)));

/** The rows of one outcome. Among thousands, those that deserve a look come first. */
function groupOf(rows: PreviewRow[], outcome: RowOutcome) {
  const group = rows.filter((row) => row.outcome === outcome);
  return {
    rows: [2, 1, 0].flatMap((urgency) => group.filter((row) => urgencyOf(row) === urgency)),
    noted: group.filter(hasNote).length,
    clearing: group.filter(clearsSomething).length,
  };
}

export function ReviewStep({ flow, opened }: StepProps) {
  const { t } = useTranslation();
  const { counts, rows: allRows, skippedLines } = opened.preview;
  const [outcome, setOutcome] = useState(FIRST_SHOWN.find((one) => counts[one] > 0) ?? 'unchanged');
  const { rows, noted, clearing } = useMemo(() => groupOf(allRows, outcome), [allRows, outcome]);
  const count = counts.new + counts.changed;

  const header = (
    <Column>
      <OutcomeTiles counts={counts} selected={outcome} onSelect={setOutcome} />
      {rows.length > 0 && (
        <Text variant="small" colour="secondary">
          {[
            t(`imports.review.about.${outcome}`),
            noted > 0 && t('imports.review.noted', { count: noted }),
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      )}
      {clearing > 0 && (
        <Banner tone="warning" message={t('imports.review.clears', { count: clearing })} />
      )}
      {outcome === 'faulty' && openQuestions(opened).length > 0 && (
        <Button
          compact
          variant="tinted"
          icon="help-circle-outline"
          label={t('imports.review.answer')}
          onPress={() => flow.goTo('match')}
        />
      )}
      {outcome === 'faulty' && rows.length > 0 && <FaultyRowsButton opened={opened} />}
    </Column>
  );

  const footer = (
    <>
      <Banner tone="danger" message={flow.fault} />
      <Button
        needsConnection
        tone="orange"
        disabled={count === 0}
        label={count > 0 ? t('imports.review.import', { count }) : t('imports.review.nothing')}
        onPress={() => flow.save(opened)}
      />
    </>
  );

  return (
    <ImportFrame step="review" onStep={flow.goTo} scroll={false} footer={footer}>
      <FlatList
        data={rows}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) => <PreviewCard row={item} />}
        windowSize={7}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="file-tray-outline"
            title={t('imports.review.none')}
            help={t('imports.review.noneHelp')}
          />
        }
        ListFooterComponent={
          <Text variant="caption" colour="secondary" align="center">
            {skippedLines.length > 0 &&
              t('imports.review.skipped', { lines: someOf(skippedLines) })}
          </Text>
        }
        contentContainerStyle={[styles.list, centred('form')]}
      />
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.between, padding: SPACE.gutter },
});
