import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, IconCircle, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { ImportCounts } from '@/domain/imports';

import { FaultyRowsButton } from './FaultyRowsButton';
import { ImportFrame } from './ImportFrame';
import { OutcomeTiles } from './OutcomeTiles';
import type { OpenFile } from './useStockImport';

export function DoneStep({ opened, counts }: { opened: OpenFile; counts: ImportCounts }) {
  const { t } = useTranslation();
  const hasDrafts = counts.new > 0;
  const footer = (
    <>
      {hasDrafts && (
        <Button
          icon="images-outline"
          label={t('imports.photos.title')}
          onPress={() => router.replace('/seller/photos')}
        />
      )}
      <Button
        variant={hasDrafts ? 'tinted' : 'filled'}
        label={t('imports.done.stock')}
        onPress={() => router.dismissTo(hasDrafts ? '/seller/stock?status=draft' : '/seller/stock')}
      />
    </>
  );
  return (
    <ImportFrame step="photos" footer={footer}>
      <Column gap={SPACE.section} style={styles.middle}>
        <Column gap={SPACE.small} style={styles.headline}>
          <IconCircle name="checkmark" tone="green" size={88} />
          <Text variant="figure" role="heading" aria-level={2} align="center">
            {t('imports.done.title', { count: counts.new + counts.changed })}
          </Text>
          <Text colour="secondary" align="center">
            {t(hasDrafts ? 'imports.done.drafts' : 'imports.done.updated')}
          </Text>
        </Column>
        <OutcomeTiles counts={counts} />
        {counts.faulty > 0 && <FaultyRowsButton opened={opened} />}
      </Column>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  headline: { alignItems: 'center' },
});
