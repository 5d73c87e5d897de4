import { gated } from '@/components/access/gatedRoute';
import { MessagesScreen } from '@/components/chat/MessagesScreen';

export default gated('member', 'common.tabs.messages', MessagesScreen);
