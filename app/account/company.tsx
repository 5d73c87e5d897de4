import { gated } from '@/components/access/gatedRoute';
import { CompanyScreen } from '@/components/account/CompanyScreen';

export default gated('profile', 'account.company.title', CompanyScreen);
