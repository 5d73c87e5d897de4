import { gated } from '@/components/access/gatedRoute';
import { RequirementScreen } from '@/components/finder/detail/RequirementScreen';

export default gated('member', 'finder.requirement', RequirementScreen);
