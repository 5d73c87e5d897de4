import { gated } from '@/components/access/gatedRoute';
import { ShortlistScreen } from '@/components/saved/ShortlistScreen';

export default gated('member', 'discover.shortlist.title', ShortlistScreen);
