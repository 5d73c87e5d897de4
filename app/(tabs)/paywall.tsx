import { gated } from '@/components/access/gatedRoute';
import { PaywallScreen } from '@/components/billing/PaywallScreen';

export default gated('profile', 'billing.subscription', PaywallScreen);
