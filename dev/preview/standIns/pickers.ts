import { PICTURE_SIDES } from '@almirah/core/schemas';

import type {
  DocumentPicker,
  PhotoPicker,
  PickedPhotos,
} from '../../../app/src/services';
import { isOn } from '../switches';

import { temporaryFile } from './files';

export function chooseFiles(accept: string, multiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

/** As the phone's picker does: upright, no larger than the full size, JPEG at quality 80. */
async function compress(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PICTURE_SIDES.full / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

async function pickPhotos(limit: number): Promise<PickedPhotos> {
  const uris: string[] = [];
  for (const file of (await chooseFiles('image/*', limit > 1)).slice(
    0,
    limit,
  )) {
    // What the browser cannot decode goes on as it is, for the server to name the cause.
    uris.push(await temporaryFile(await compress(file).catch(() => file)));
  }
  return uris.length > 0
    ? { outcome: 'picked', uris }
    : { outcome: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  fromGallery: pickPhotos,
  fromCamera: async () =>
    isOn('camera-denied', document.cookie)
      ? { outcome: 'denied' }
      : pickPhotos(1),
};

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles('');
    return file
      ? { uri: URL.createObjectURL(file), name: file.name, size: file.size }
      : null;
  },

  async pickPdf(maxBytes) {
    const [file] = await chooseFiles('.pdf');
    if (!file) return null;
    return file.size > maxBytes
      ? 'too large'
      : { uri: await temporaryFile(file), name: file.name };
  },
};
