import { useReviewCountsQuery } from '@/api/endpoints/verifications';
import { useOpenReportCount } from '@/components/moderation/ReportQueue';

/** How much waits under each tab of the queue, as far as it has loaded. */
export const useWaitingCounts = () => ({
  ...useReviewCountsQuery().data,
  reports: useOpenReportCount(),
});
