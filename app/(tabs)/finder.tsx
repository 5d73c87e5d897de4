import { gated } from '@/components/access/gatedRoute';
import { FinderScreen } from '@/components/finder/FinderScreen';

export default gated('member', 'common.tabs.finder', FinderScreen);
