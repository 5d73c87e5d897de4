import { gated } from '@/components/access/gatedRoute';
import { MissingScreen } from '@/components/shell/FallbackScreens';

export default gated('seller', 'common.tabs.seller', MissingScreen);
