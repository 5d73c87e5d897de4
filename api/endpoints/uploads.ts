import type { UploadPurpose } from '@/domain/upload';

import { callServer } from '../client';

/** A thunk that uploads a JPEG made by `shrinkPhoto`. */
export const uploadPhoto = (
  uri: string,
  purpose: UploadPurpose,
  onProgress?: (fraction: number) => void,
) =>
  callServer<{ fileUrl: string }>({
    method: 'POST',
    path: '/uploads',
    upload: {
      file: { uri, name: 'photo.jpg', mimeType: 'image/jpeg' },
      fields: { purpose },
      onProgress,
    },
  });
