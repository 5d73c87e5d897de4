import { gated } from '@/components/access/gatedRoute';
import { DiscoverScreen } from '@/components/discover/DiscoverScreen';

export default gated('member', 'common.tabs.discover', DiscoverScreen);
