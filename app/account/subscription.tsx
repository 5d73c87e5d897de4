import { gated } from '@/components/access/gatedRoute';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';

export default gated('profile', 'billing.subscription', SubscriptionScreen);
