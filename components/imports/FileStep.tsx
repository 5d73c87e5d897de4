import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Banner, Card, IconCircle, Row, RowCard, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';

import { useStockExport } from './ExportStockButton';
import { FileBox } from './FileBox';
import { ImportFrame } from './ImportFrame';
import type { StockImport } from './useStockImport';

// Phones label a CSV in many ways, and would grey out a file of a type that is not listed.
const FILE_TYPES =
  Platform.OS === 'web' ? ['.csv', '.tsv', '.txt', '.xlsx', '.xlsm', '.xls'] : ['*/*'];

const PROMISES = [
  { name: 'words', icon: 'sparkles-outline' },
  { name: 'preview', icon: 'eye-outline' },
  { name: 'repeat', icon: 'sync-outline' },
] as const;

export function FileStep({ flow }: { flow: StockImport }) {
  const { t } = useTranslation();
  const { download } = useStockExport();
  return (
    <ImportFrame step="file">
      <Banner tone="danger" message={flow.fault} />
      <FileBox
        icon="document-text"
        title={t('imports.start.title')}
        help={t('imports.start.help', {
          rows: LIMITS.stockFileRows,
          megabytes: LIMITS.stockFileMegabytes,
        })}
        action={t('imports.start.choose')}
        types={FILE_TYPES}
        onPicked={([file]) => file && flow.open(file)}
      />
      <Card style={styles.promises}>
        {PROMISES.map(({ name, icon }) => (
          <Row key={name} gap={SPACE.between} align="flex-start">
            <IconCircle name={icon} tone="green" />
            <View style={styles.words}>
              <Text weight="semibold">{t(`imports.start.${name}Title`)}</Text>
              <Text variant="caption" colour="secondary">
                {t(`imports.start.${name}Help`)}
              </Text>
            </View>
          </Row>
        ))}
      </Card>
      <RowCard
        icon="download-outline"
        title={t('imports.start.exportTitle')}
        detail={t('imports.start.exportHelp')}
        onPress={download}
      />
    </ImportFrame>
  );
}

const styles = StyleSheet.create({ promises: { gap: SPACE.gutter }, words: { flex: 1 } });
