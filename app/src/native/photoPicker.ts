import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { PICTURE_SIDES } from '@almirah/core/schemas';

import type { PhotoPicker, PickedPhotos } from '../services';

import { makeRoomFor, pathOfUri, removeIfPresent, uriOfPath } from './paths';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PICTURE_SIDES.full,
  maxHeight: PICTURE_SIDES.full,
  quality: 0.8,
  // Turns HEIC into JPEG on both platforms.
  assetRepresentationMode: 'compatible',
  // Swiping a sheet away makes the library answer twice, which ends the app.
  presentationStyle: 'fullScreen',
};

const CACHES = RNFS.CachesDirectoryPath;
const LIBRARY_PREFIX = 'rn_image_picker_lib_temp_';

/**
 * On Android the library leaves a full-size copy of each photo, location and
 * all, and does not say where. So the picked ones move out, and the rest go.
 */
async function withoutCopies(uris: string[]): Promise<string[]> {
  const moved: string[] = [];
  for (const uri of uris) {
    const path = `${CACHES}/picked/${uri.split('/').at(-1)}`;
    await RNFS.moveFile(pathOfUri(uri), await makeRoomFor(path));
    moved.push(uriOfPath(path));
  }
  for (const name of await RNFS.readdir(CACHES)) {
    if (name.startsWith(LIBRARY_PREFIX))
      await removeIfPresent(`${CACHES}/${name}`);
  }
  return moved;
}

async function outcomeOf(
  { errorCode, assets = [] }: ImagePickerResponse,
  limit: number,
): Promise<PickedPhotos> {
  const picked = assets.flatMap(asset => asset.uri ?? []);
  // Without the system's photo picker, Android lets any number be chosen.
  for (const extra of picked.splice(limit))
    await removeIfPresent(pathOfUri(extra));
  const uris = Platform.OS === 'android' ? await withoutCopies(picked) : picked;
  if (errorCode)
    return { outcome: errorCode === 'permission' ? 'denied' : 'unavailable' };
  return uris.length > 0
    ? { outcome: 'picked', uris }
    : { outcome: 'cancelled' };
}

let picking = false;

/** The library keeps one callback, and would answer a second call twice. */
async function alone(pick: () => Promise<PickedPhotos>): Promise<PickedPhotos> {
  if (picking) return { outcome: 'cancelled' };
  picking = true;
  try {
    return await pick();
  } catch {
    return { outcome: 'unavailable' };
  } finally {
    picking = false;
  }
}

export const photoPicker: PhotoPicker = {
  fromGallery: limit =>
    alone(async () =>
      outcomeOf(
        await launchImageLibrary({ ...OPTIONS, selectionLimit: limit }),
        limit,
      ),
    ),
  fromCamera: () =>
    alone(async () =>
      // The picker does not ask by itself in an app that declares the permission.
      (await VisionCamera.requestCameraPermission())
        ? outcomeOf(await launchCamera(OPTIONS), 1)
        : { outcome: 'denied' },
    ),
};
