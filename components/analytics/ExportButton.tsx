import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { exportFigures } from '@/api/endpoints/analytics';
import { useCsvDownload } from '@/components/imports/useCsvDownload';
import { IconButton, RowCard, Sheet } from '@/components/ui';
import { exportFileName, type ExportQuery, type Scope } from '@/domain/analytics';
import { useAppDispatch } from '@/hooks/useStore';
import { useColours } from '@/hooks/useTheme';

/** Saves the period's figures as a CSV file. */
export function ExportButton(scope: Scope) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="download-outline"
        colour="brand"
        label={t('analytics.export.action')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('analytics.export.title', { days: scope.days })}
        onClose={close}
      >
        <ExportChoice query={{ ...scope, by: 'day' }} />
        {!scope.listingId && <ExportChoice query={{ ...scope, by: 'listing' }} />}
      </Sheet>
    </>
  );
}

function ExportChoice({ query }: { query: ExportQuery }) {
  const { t } = useTranslation();
  const { brand } = useColours();
  const dispatch = useAppDispatch();
  const { download, downloading } = useCsvDownload(exportFileName(query), () =>
    dispatch(exportFigures(query)),
  );
  return (
    <RowCard
      icon={query.by === 'day' ? 'calendar-outline' : 'diamond-outline'}
      title={t(`analytics.export.${query.by}.title`)}
      detail={t(`analytics.export.${query.by}.help`)}
      trailing={downloading && <ActivityIndicator color={brand} aria-label={t('common.loading')} />}
      onPress={downloading ? undefined : download}
    />
  );
}
