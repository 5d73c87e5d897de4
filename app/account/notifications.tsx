import { gated } from '@/components/access/gatedRoute';
import { NoticeChoicesScreen } from '@/components/notices/NoticeChoicesScreen';

export default gated('profile', 'notices.choices.title', NoticeChoicesScreen);
