import { gated } from '@/components/access/gatedRoute';
import { SellerHomeScreen } from '@/components/sellerHome/SellerHomeScreen';

export default gated('seller', 'common.tabs.seller', SellerHomeScreen);
