import { gated } from '@/components/access/gatedRoute';
import { StockScreen } from '@/components/stock/StockScreen';

export default gated('member', 'stock.title', StockScreen);
