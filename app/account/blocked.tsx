import { gated } from '@/components/access/gatedRoute';
import { BlockedScreen } from '@/components/chat/BlockedScreen';

export default gated('profile', 'chat.block.title', BlockedScreen);
