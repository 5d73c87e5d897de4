import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Image } from 'react-native';

import { IMAGE_SIZES } from '@/domain/upload';

export type PickedPhoto = Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'fileName'>;

/** Browsers ignore `selectionLimit`, so more than `limit` may come back. */
export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return assets ?? [];
}

export async function takePhoto(): Promise<PickedPhoto[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return (await launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
}

/** For a file that did not come through the picker. One that is no image gets no width. */
export function measurePhoto({ uri }: { uri: string }): Promise<PickedPhoto> {
  return new Promise((resolve) => {
    const measured = (width: number, height: number) => resolve({ uri, width, height });
    Image.getSize(uri, measured, () => measured(0, 0));
  });
}

/** The address of a JPEG no larger than the server keeps, or null if the file is no image. */
export async function shrinkPhoto(
  { uri, width, height }: PickedPhoto,
  side: number = IMAGE_SIZES.full,
): Promise<string | null> {
  // A browser reports no width for what it cannot decode, such as HEIC.
  if (width === 0) return null;
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > side)
    editor.resize(width > height ? { width: side } : { height: side });
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}
