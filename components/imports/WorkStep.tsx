import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, centred, Column, IconCircle, ProgressBar, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

import { ImportFrame } from './ImportFrame';
import type { StockImport, Work } from './useStockImport';

const STAGES = ['sending', 'reading', 'checking', 'saving'];

interface WorkStepProps {
  step: StockImport['step'];
  work: Work;
  onCancel(): void;
}

export function WorkStep({
  step,
  work: { fileName, stage, done, total, writes },
  onCancel,
}: WorkStepProps) {
  const { t } = useTranslation();
  const { brand } = useColours();
  const title = t(`imports.progress.${stage}`);
  const stagesDone = STAGES.indexOf(stage) + (total > 0 ? done / total : 0);
  return (
    <ImportFrame step={step}>
      <Column style={[styles.middle, centred('narrow')]}>
        <IconCircle name={writes ? 'diamond-outline' : 'document-text-outline'} size={72} />
        <Row>
          <ActivityIndicator color={brand} aria-hidden />
          <Text variant="section" aria-live="polite" style={styles.title}>
            {title}
          </Text>
        </Row>
        <ProgressBar label={title} fraction={stagesDone / (STAGES.length - (writes ? 0 : 1))} />
        <Text variant="small" colour="secondary" align="center">
          {total > 1 ? t('imports.progress.count', { done, total }) : fileName}
        </Text>
        {!writes && (
          <Button compact variant="plain" label={t('common.cancel')} onPress={onCancel} />
        )}
      </Column>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.section },
  title: { flexShrink: 1 },
});
