import { gated } from '@/components/access/gatedRoute';
import { PhoneScreen } from '@/components/account/PhoneScreen';

export default gated('profile', 'account.phone.title', PhoneScreen);
