import { gated } from '@/components/access/gatedRoute';
import { PhotosScreen } from '@/components/imports/PhotosScreen';

export default gated('seller', 'imports.photos.title', PhotosScreen);
