import { gated } from '@/components/access/gatedRoute';
import { ImportScreen } from '@/components/imports/ImportScreen';

export default gated('seller', 'imports.title', ImportScreen);
