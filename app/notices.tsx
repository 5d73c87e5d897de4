import { gated } from '@/components/access/gatedRoute';
import { NoticesScreen } from '@/components/notices/NoticesScreen';

export default gated('profile', 'notices.title', NoticesScreen);
