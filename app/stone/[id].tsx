import { gated } from '@/components/access/gatedRoute';
import { StoneScreen } from '@/components/detail/StoneScreen';

export default gated('member', 'stone.detail.title', StoneScreen);
