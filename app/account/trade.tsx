import { gated } from '@/components/access/gatedRoute';
import { TradeScreen } from '@/components/account/TradeScreen';

export default gated('profile', 'account.trade.title', TradeScreen);
