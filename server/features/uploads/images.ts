import sharp from 'sharp';

import { LIMITS } from '@/domain/limits';
import { IMAGE_SIZES, type ImageSize } from '@/domain/upload';
import { Refusal } from '@/server/platform/refusal';

export type PreparedImage = Record<ImageSize, Buffer>;

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

function refuseUnreadable(): never {
  throw new Refusal(400, 'refusals.unreadable_image');
}

/** Upright sRGB JPEGs with no metadata: a GPS tag would give away where stock is kept. */
export async function prepareImage(bytes: Uint8Array): Promise<PreparedImage> {
  const header = sharp(bytes, { limitInputPixels: false });
  const { format, width, height } = await header.metadata().catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > LIMITS.imageMegapixels * 1e6) {
    throw new Refusal(413, 'refusals.too_many_pixels', { params: { max: LIMITS.imageMegapixels } });
  }
  const copy = (side: number) =>
    sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 86 })
      .toBuffer()
      .catch(refuseUnreadable);
  const [full, card] = await Promise.all([copy(IMAGE_SIZES.full), copy(IMAGE_SIZES.card)]);
  return { full, card };
}
