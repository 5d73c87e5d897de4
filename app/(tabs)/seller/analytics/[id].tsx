import { gated } from '@/components/access/gatedRoute';
import { StoneAnalyticsScreen } from '@/components/analytics/StoneAnalyticsScreen';

export default gated('seller', 'analytics.title', StoneAnalyticsScreen);
