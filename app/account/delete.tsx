import { gated } from '@/components/access/gatedRoute';
import { DeleteAccountScreen } from '@/components/account/DeleteAccountScreen';

export default gated('account', 'account.delete.title', DeleteAccountScreen);
