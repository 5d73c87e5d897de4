import { gated } from '@/components/access/gatedRoute';
import { PasswordScreen } from '@/components/account/PasswordScreen';

export default gated('account', 'account.password.title', PasswordScreen);
