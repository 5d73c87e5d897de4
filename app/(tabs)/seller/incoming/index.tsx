import { gated } from '@/components/access/gatedRoute';
import { IncomingScreen } from '@/components/incoming/IncomingScreen';

export default gated('seller', 'finder.incoming.title', IncomingScreen);
