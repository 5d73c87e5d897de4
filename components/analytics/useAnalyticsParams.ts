import { router, useLocalSearchParams } from 'expo-router';

import {
  DEFAULT_PERIOD,
  MARKET_CHOICES,
  OWN_MARKETS,
  PERIODS,
  STONE_INSIGHTS,
} from '@/domain/analytics';

export const TABS = ['overview', 'listings', 'demand'] as const;

/** What Analytics is showing. It lives in the address, so that links and reloads keep it. */
export function useAnalyticsParams() {
  const params = useLocalSearchParams();
  const choice = <Value>(name: string, values: readonly Value[]) =>
    values.find((value) => String(value) === String(params[name]));
  const chosen = {
    tab: choice('tab', TABS) ?? 'overview',
    days: choice('days', PERIODS) ?? DEFAULT_PERIOD,
    insight: choice('insight', STONE_INSIGHTS),
    market: choice('market', MARKET_CHOICES) ?? OWN_MARKETS,
  };
  return { ...chosen, change: (changes: Partial<typeof chosen>) => router.setParams(changes) };
}
