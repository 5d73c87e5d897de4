import { gated } from '@/components/access/gatedRoute';
import { ProfileScreen } from '@/components/account/ProfileScreen';

export default gated('profile', 'account.profile.title', ProfileScreen);
