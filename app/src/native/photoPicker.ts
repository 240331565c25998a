import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { PICTURE_SIDES } from '@almirah/core/schemas';

import type { PhotoPicker, PickedPhotos } from '../services';

import { pathOfUri, removeIfPresent } from './paths';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PICTURE_SIDES.full,
  maxHeight: PICTURE_SIDES.full,
  quality: 0.8,
  // Turns HEIC into JPEG on both platforms.
  assetRepresentationMode: 'compatible',
};

async function outcomeOf(
  { errorCode, assets = [] }: ImagePickerResponse,
  limit: number,
): Promise<PickedPhotos> {
  if (errorCode)
    return { outcome: errorCode === 'permission' ? 'denied' : 'unavailable' };
  const uris = assets.flatMap(asset => asset.uri ?? []);
  // Without the system's photo picker, Android lets any number be chosen.
  for (const extra of uris.splice(limit))
    await removeIfPresent(pathOfUri(extra));
  return uris.length > 0
    ? { outcome: 'picked', uris }
    : { outcome: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  async fromGallery(limit) {
    return outcomeOf(
      await launchImageLibrary({ ...OPTIONS, selectionLimit: limit }),
      limit,
    );
  },
  async fromCamera() {
    // The picker does not ask by itself in an app that declares the permission.
    if (!(await VisionCamera.requestCameraPermission()))
      return { outcome: 'denied' };
    return outcomeOf(await launchCamera(OPTIONS), 1);
  },
};
