import { gated } from '@/components/access/gatedRoute';
import { AnalyticsScreen } from '@/components/analytics/AnalyticsScreen';

export default gated('seller', 'analytics.title', AnalyticsScreen);
