import { gated } from '@/components/access/gatedRoute';
import { ReviewScreen } from '@/components/review/ReviewScreen';

export default gated('reviewer', 'review.title', ReviewScreen);
