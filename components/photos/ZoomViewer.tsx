import { useHeavyParts } from '@/components/deferred/useHeavyParts';

import type { LightboxProps } from './Lightbox';

/** Opens the lightbox at a picture. A null `index` keeps it closed. */
export function ZoomViewer({
  index,
  ...lightbox
}: Omit<LightboxProps, 'index'> & { index: number | null }) {
  const parts = useHeavyParts();
  return parts && index !== null ? <parts.Lightbox index={index} {...lightbox} /> : null;
}
