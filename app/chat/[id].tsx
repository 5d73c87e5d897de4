import { gated } from '@/components/access/gatedRoute';
import { ThreadScreen } from '@/components/chat/ThreadScreen';

export default gated('member', 'chat.thread.title', ThreadScreen);
