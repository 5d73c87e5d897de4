import { gated } from '@/components/access/gatedRoute';
import { NewRequirementScreen } from '@/components/finder/form/NewRequirementScreen';

export default gated('member', 'finder.form.title', NewRequirementScreen);
