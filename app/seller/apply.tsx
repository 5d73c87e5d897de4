import { gated } from '@/components/access/gatedRoute';
import { SellerApplicationScreen } from '@/components/joining/SellerApplicationScreen';

export default gated('member', 'joining.seller.title', SellerApplicationScreen);
