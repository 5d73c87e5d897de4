import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportsInfiniteQuery } from '@/api/endpoints/reports';
import { EmptyState, PagedList, Segmented } from '@/components/ui';
import { REPORT_STATUSES, type ReportStatus } from '@/domain/report';

import { ReportCard } from './ReportCard';

export const useOpenReportCount = () => useReportsInfiniteQuery('open').data?.pages[0]?.openCount;

/** A list that scrolls by itself. */
export function ReportQueue() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const options = REPORT_STATUSES.map((value) => ({
    value,
    label: t(`moderation.queue.${value}`),
  }));
  return (
    <PagedList
      query={useReportsInfiniteQuery(status)}
      ListHeaderComponent={
        <Segmented
          label={t('moderation.queue.label')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
      renderItem={({ item }) => <ReportCard report={item} />}
      empty={
        <EmptyState
          icon="flag-outline"
          title={t('moderation.queue.empty')}
          help={t('moderation.queue.emptyHelp')}
        />
      }
    />
  );
}
