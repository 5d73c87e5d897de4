import { gated } from '@/components/access/gatedRoute';
import { EditorScreen } from '@/components/editor/EditorScreen';

export default gated('seller', 'stock.editor.title', EditorScreen);
