import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadPhoto } from '@/api/endpoints/uploads';
import { asFailure } from '@/api/failure';
import { useAppDispatch } from '@/hooks/useStore';
import { shrinkPhoto, type PickedPhoto } from '@/utils/photos';
import { toast } from '@/utils/toast';

interface Upload {
  photo: PickedPhoto;
  fraction: number;
  failure?: string;
}

/** Uploads one picture as soon as it is chosen, and keeps it for a retry if that fails. */
export function useDocumentUpload(onChange: (fileUrl: string) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [upload, setUpload] = useState<Upload | null>(null);
  const wanted = useRef<PickedPhoto | null>(null);

  function remove() {
    wanted.current = null;
    setUpload(null);
    onChange('');
  }

  async function send(photo: PickedPhoto) {
    wanted.current = photo;
    // A picture that was removed meanwhile must not come back when its upload ends.
    const report = (fraction: number, failure?: string) =>
      wanted.current === photo && setUpload({ photo, fraction, failure });
    report(0);
    const jpeg = await shrinkPhoto(photo).catch(() => null);
    if (!jpeg) {
      remove();
      return toast(t('refusals.unreadable_image'), 'error');
    }
    try {
      const { fileUrl } = await dispatch(uploadPhoto(jpeg, 'verification', report));
      if (wanted.current === photo) onChange(fileUrl);
    } catch (error) {
      report(0, asFailure(error).message);
    }
  }

  return { upload, send, remove };
}
