import { gated } from '@/components/access/gatedRoute';
import { OnboardingScreen } from '@/components/joining/OnboardingScreen';

export default gated('account', 'joining.onboarding.title', OnboardingScreen);
