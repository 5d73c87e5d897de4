import { useTranslation } from 'react-i18next';

import { exportStock } from '@/api/endpoints/imports';
import { IconButton } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';

import { useCsvDownload } from './useCsvDownload';

export function useStockExport() {
  const dispatch = useAppDispatch();
  return useCsvDownload('brifka-stock.csv', () => dispatch(exportStock()));
}

export function ExportStockButton() {
  const { t } = useTranslation();
  const { download, downloading } = useStockExport();
  return (
    <IconButton
      icon="download-outline"
      colour="brand"
      label={t('imports.export.action')}
      disabled={downloading}
      onPress={download}
    />
  );
}
