import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadPhoto } from '@/api/endpoints/uploads';
import { asFailure } from '@/api/failure';
import type { UploadPurpose } from '@/domain/upload';
import { useAppDispatch } from '@/hooks/useStore';
import { shrinkPhoto, type PickedPhoto } from '@/utils/photos';

// Each photo is decoded whole to be shrunk, and a phone has no memory for ten at once.
const AT_ONCE = 2;

export interface Upload {
  photo: PickedPhoto;
  purpose: UploadPurpose;
  progress: number;
  fileUrl?: string;
  failure?: string;
}

/** Sends photos while the form is still being filled in. The form holds only their keys. */
export function usePhotoUploads() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [byKey, setByKey] = useState<Record<string, Upload>>({});
  const [outcomes] = useState(() => new Map<string, Promise<string | null>>());
  const [inTurn] = useState(() => pLimit(AT_ONCE));

  function start(key: string, photo: PickedPhoto, purpose: UploadPurpose): string {
    const report = (state: Partial<Upload>) =>
      setByKey((all) => ({
        ...all,
        [key]: { photo, purpose, progress: 0, ...all[key], ...state },
      }));

    async function send(): Promise<Partial<Upload>> {
      const uri = await shrinkPhoto(photo);
      if (!uri) return { failure: t('refusals.unreadable_image') };
      return dispatch(uploadPhoto(uri, purpose, (progress) => report({ progress })));
    }

    report({ progress: 0, failure: undefined });
    const outcome = inTurn(async () => {
      const end = await send().catch((error): Partial<Upload> => ({
        failure: asFailure(error).message,
      }));
      report(end);
      return end.fileUrl ?? null;
    });
    outcomes.set(key, outcome);
    return key;
  }

  return {
    byKey,
    add: (photo: PickedPhoto, purpose: UploadPurpose) => start(randomUUID(), photo, purpose),
    retry(key: string) {
      const upload = byKey[key];
      if (upload) start(key, upload.photo, upload.purpose);
    },
    /** Waits for a picture's `fileUrl`, which is null if its upload failed. */
    fileUrlOf: async (picture: string) => outcomes.get(picture) ?? picture,
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;
