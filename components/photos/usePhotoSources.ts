import { useTranslation } from 'react-i18next';

import { measurePhoto, pickPhotos, takePhoto, type PickedPhoto } from '@/utils/photos';
import { toast } from '@/utils/toast';

/** Where photos come from. `onPicked` gets at most `limit`, and a toast tells of any more. */
export function usePhotoSources(limit: number, onPicked: (photos: PickedPhoto[]) => void) {
  const { t } = useTranslation();

  async function receive(picking: Promise<PickedPhoto[]>) {
    // A browser's picker throws on a file that is no image.
    const photos = await picking.catch(() => null);
    if (!photos) return toast(t('refusals.unreadable_image'), 'error');
    if (photos.length > limit) toast(t('stone.photos.onlyFirst', { count: limit }), 'error');
    if (photos.length > 0) onPicked(photos.slice(0, limit));
  }

  async function takeOrPick() {
    const photos = await takePhoto();
    if (photos !== 'denied') return photos;
    toast(t('stone.photos.cameraDenied'), 'error');
    return pickPhotos(limit);
  }

  return {
    fromCamera: () => void receive(takeOrPick()),
    fromFiles: (files: { uri: string }[]) => void receive(Promise.all(files.map(measurePhoto))),
    fromGallery: () => void receive(pickPhotos(limit)),
  };
}
