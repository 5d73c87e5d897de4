import { gated } from '@/components/access/gatedRoute';
import { VerificationScreen } from '@/components/joining/VerificationScreen';

export default gated('profile', 'joining.verification.title', VerificationScreen);
