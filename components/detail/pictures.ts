import type { Listing } from '@/domain/listing';

/** The photos, then the certificate. */
export const picturesOf = ({ photos, certImageUrl }: Listing) =>
  certImageUrl ? [...photos, certImageUrl] : photos;
