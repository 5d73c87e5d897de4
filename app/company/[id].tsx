import { gated } from '@/components/access/gatedRoute';
import { CompanyScreen } from '@/components/detail/CompanyScreen';

export default gated('member', 'stone.fields.seller', CompanyScreen);
