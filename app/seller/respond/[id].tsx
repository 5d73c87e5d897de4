import { gated } from '@/components/access/gatedRoute';
import { RespondScreen } from '@/components/incoming/respond/RespondScreen';

export default gated('seller', 'finder.respond.title', RespondScreen);
