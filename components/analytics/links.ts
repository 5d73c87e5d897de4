import { router } from 'expo-router';

import type { WantedQuery } from '@/domain/analytics';

/** Opens the requirements behind a figure. */
export function openWanted({ labGrown, ...query }: WantedQuery): void {
  router.push({
    pathname: '/seller/analytics/requirements',
    params: { ...query, labGrown: labGrown?.toString() },
  });
}
