import { gated } from '@/components/access/gatedRoute';
import { MissingScreen } from '@/components/shell/FallbackScreens';

export default gated('account', 'common.tabs.account', MissingScreen);
