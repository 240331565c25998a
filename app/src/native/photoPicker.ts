import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { PICTURE_SIDES } from '@almirah/core/schemas';

import type { PhotoPicker, PickedPhotos } from '../services';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PICTURE_SIDES.full,
  maxHeight: PICTURE_SIDES.full,
  quality: 0.8,
  // Turns HEIC into JPEG on both platforms.
  assetRepresentationMode: 'compatible',
};

function outcomeOf({
  errorCode,
  assets = [],
}: ImagePickerResponse): PickedPhotos {
  if (errorCode)
    return { outcome: errorCode === 'permission' ? 'denied' : 'unavailable' };
  const uris = assets.flatMap(asset => asset.uri ?? []);
  return uris.length > 0
    ? { outcome: 'picked', uris }
    : { outcome: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  async fromGallery(limit) {
    return outcomeOf(
      await launchImageLibrary({ ...OPTIONS, selectionLimit: limit }),
    );
  },
  async fromCamera() {
    // The picker does not ask by itself in an app that declares the permission.
    if (!(await VisionCamera.requestCameraPermission()))
      return { outcome: 'denied' };
    return outcomeOf(await launchCamera(OPTIONS));
  },
};
