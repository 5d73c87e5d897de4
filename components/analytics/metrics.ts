import type { IconName } from '@/components/ui';
import type { Metric } from '@/domain/analytics';

export const METRIC_ICONS: Record<Metric, IconName> = {
  views: 'eye-outline',
  saves: 'heart-outline',
  threads: 'chatbubbles-outline',
  matches: 'locate-outline',
};
