import { gated } from '@/components/access/gatedRoute';
import { WantedScreen } from '@/components/analytics/WantedScreen';

export default gated('seller', 'analytics.title', WantedScreen);
