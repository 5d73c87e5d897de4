import { gated } from '@/components/access/gatedRoute';
import { MissingScreen } from '@/components/shell/FallbackScreens';

export default gated('member', 'common.tabs.messages', MissingScreen);
