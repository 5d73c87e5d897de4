import { gated } from '@/components/access/gatedRoute';
import { IncomingRequirementScreen } from '@/components/incoming/IncomingRequirementScreen';

export default gated('seller', 'finder.requirement', IncomingRequirementScreen);
