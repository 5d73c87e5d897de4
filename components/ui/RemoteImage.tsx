import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { isPublicFile, type ImageSize } from '@/domain/upload';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  fileUrl: string;
  size?: ImageSize;
  /** Leave out where the words beside the picture already say what it is. */
  label?: string;
}

/** An upload on the server. A private one is fetched with the token, and never kept on disk. */
export function RemoteImage({ fileUrl, size = 'full', label = '', ...image }: RemoteImageProps) {
  const { address } = useServices().backend;
  const isPublic = isPublicFile(fileUrl);
  const token = useAppSelector((state) => (isPublic ? null : state.session.token));
  const source = useMemo(
    () => ({
      uri: `${address}${fileUrl}?size=${size}`,
      ...(token && { headers: { Authorization: `Bearer ${token}` } }),
    }),
    [address, fileUrl, size, token],
  );
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      accessible={!!label}
      cachePolicy={isPublic ? 'disk' : 'memory'}
      draggable={false}
      {...image}
    />
  );
}
