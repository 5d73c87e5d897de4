import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Segmented, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

import type { Trend } from './trend';

/** Either period day by day, latest first, between pinned headings and totals. */
export function TrendTable<Key extends string>({ columns, ...periods }: Trend<Key>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [period, setPeriod] = useState<keyof typeof periods>('series');
  const rows = [...periods[period]].reverse();
  const days = rows.length;

  const figuresRow = (heading: string, figureOf: (key: Key) => number, isTotal = false) => (
    <View key={heading} role="row" style={[styles.row, isTotal && styles.totals]}>
      <Text role="rowheader" variant={isTotal ? 'label' : 'small'} style={styles.heading}>
        {heading}
      </Text>
      {columns.map(({ key }) => (
        <Text
          key={key}
          role="cell"
          variant={figureOf(key) > 0 ? 'label' : 'small'}
          colour={figureOf(key) > 0 ? 'text' : 'secondary'}
          style={styles.cell}
        >
          {format.number(figureOf(key))}
        </Text>
      ))}
    </View>
  );

  return (
    <>
      <View style={styles.periods}>
        <Segmented
          label={t('analytics.period.label')}
          options={[
            { value: 'series', label: t('analytics.period.last', { days }) },
            { value: 'previous', label: t('analytics.period.before', { days }) },
          ]}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <View role="table" aria-label={t('analytics.table.title')} style={styles.table}>
        <View role="row" style={styles.row}>
          {[t('analytics.table.day'), ...columns.map(({ label }) => label)].map((label, index) => (
            <Text
              key={label}
              role="columnheader"
              variant="caption"
              colour="secondary"
              numberOfLines={1}
              style={[index === 0 ? styles.heading : styles.cell, styles.columnName]}
            >
              {label}
            </Text>
          ))}
        </View>
        <ScrollView role="rowgroup" tabIndex={0}>
          {rows.map((day) => figuresRow(format.date(day.date, 'weekday'), (key) => day[key]))}
        </ScrollView>
        {figuresRow(
          t('analytics.table.total'),
          (key) => rows.reduce((sum, day) => sum + day[key], 0),
          true,
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  periods: { padding: SPACE.gutter, paddingBottom: SPACE.tight },
  table: { flexShrink: 1 },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colours.inset,
  },
  totals: { minHeight: 48, backgroundColor: colours.brandTint },
  heading: { width: 88 },
  columnName: { fontSize: 10.5 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
