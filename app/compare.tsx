import { gated } from '@/components/access/gatedRoute';
import { CompareScreen } from '@/components/compare/CompareScreen';

export default gated('member', 'stone.compare.title', CompareScreen);
