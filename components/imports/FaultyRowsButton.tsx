import { useTranslation } from 'react-i18next';

import { fetchFaultyRows } from '@/api/endpoints/imports';
import { Button } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';

import { useCsvDownload } from './useCsvDownload';
import type { OpenFile } from './useStockImport';

export function FaultyRowsButton({ opened }: { opened: OpenFile }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { download, downloading } = useCsvDownload('brifka-faulty-rows.csv', () =>
    dispatch(fetchFaultyRows(opened)),
  );
  return (
    <Button
      compact
      needsConnection
      variant="outlined"
      icon="download-outline"
      label={t('imports.review.download')}
      busy={downloading}
      onPress={download}
    />
  );
}
