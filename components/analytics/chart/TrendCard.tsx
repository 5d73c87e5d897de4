import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card, IconButton, Row, Sheet, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { PlainDate } from '@/domain/wire';
import { useFormat } from '@/hooks/useFormat';
import { useColours } from '@/hooks/useTheme';

import { LineGraph } from './LineGraph';
import { EARLIER_DASHES } from './plot';
import type { Trend } from './trend';
import { TrendTable } from './TrendTable';

interface TrendCardProps<Key extends string> extends Trend<Key> {
  /** The column that the graph draws. */
  shown: NoInfer<Key>;
  /** The words after a day's figure, such as "views on Thu 31 Dec". */
  describe(count: number, date: string): string;
}

/** A line graph with its reading of one day, its legend, and the same numbers as a table. */
export function TrendCard<Key extends string>({ shown, describe, ...trend }: TrendCardProps<Key>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { columns, series, previous } = trend;
  const [showsTable, setShowsTable] = useState(false);
  // A date, not a position, so that it still means the same day when the period changes.
  const [chosenDate, setChosenDate] = useState<PlainDate>();
  const values = useMemo(() => series.map((day) => day[shown]), [series, shown]);
  const earlier = useMemo(() => previous.map((day) => day[shown]), [previous, shown]);

  const dates = series.map(({ date }) => date);
  const days = dates.length;
  const index = chosenDate && dates.includes(chosenDate) ? dates.indexOf(chosenDate) : days - 1;
  const [day, dayBefore] = [series[index], previous[index]];
  if (!day || !dayBefore) return null;

  const figure = format.number(day[shown]);
  const words = describe(day[shown], format.date(day.date, 'weekday'));
  const comparison = t('analytics.graph.earlierDay', {
    value: dayBefore[shown],
    date: format.date(dayBefore.date, 'weekday'),
  });

  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="hero">{figure}</Text>
        <View style={styles.words}>
          <Text variant="small" weight="medium" numberOfLines={1}>
            {words}
          </Text>
          <Text variant="caption" colour="secondary" numberOfLines={1}>
            {comparison}
          </Text>
        </View>
        <IconButton
          icon="list-outline"
          size={22}
          colour="brand"
          label={t('analytics.table.show')}
          onPress={() => setShowsTable(true)}
          style={styles.tableButton}
        />
      </Row>
      <LineGraph
        {...{ dates, values, earlier, index }}
        label={t('analytics.graph.label', {
          name: columns.find(({ key }) => key === shown)?.label,
        })}
        reading={`${figure} ${words}, ${comparison}`}
        onChange={(chosen) => setChosenDate(dates[chosen])}
      />
      <Row wrap gap={SPACE.between}>
        <LegendKey label={t('analytics.period.last', { days })} />
        <LegendKey label={t('analytics.period.before', { days })} dashed />
        <Text variant="caption" colour="secondary" style={styles.zone}>
          {t('analytics.graph.utc')}
        </Text>
      </Row>
      <Sheet
        visible={showsTable}
        title={t('analytics.table.title')}
        onClose={() => setShowsTable(false)}
        scroll={false}
      >
        <TrendTable {...trend} />
      </Sheet>
    </Card>
  );
}

function LegendKey({ label, dashed }: { label: string; dashed?: boolean }) {
  const { brand, placeholder } = useColours();
  const stroke = dashed
    ? { stroke: placeholder, strokeWidth: 1.5, strokeDasharray: EARLIER_DASHES }
    : { stroke: brand, strokeWidth: 2.5 };
  return (
    <Row gap={6}>
      <Svg aria-hidden width={13} height={4}>
        <Line x1={0} y1={2} x2={13} y2={2} {...stroke} />
      </Svg>
      <Text variant="caption" colour="secondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small, paddingTop: SPACE.between, borderRadius: RADIUS.feature },
  words: { flex: 1 },
  tableButton: { marginHorizontal: -SPACE.small },
  zone: { marginLeft: 'auto' },
});
