import { z } from 'zod';

import { type CutoutOptions, cutoutOptionsSchema } from '@almirah/core/schemas';

import { localValue, useLocalValue } from '../../../hooks';

/** Strokes are bulky, and only recent work is ever taken up again. */
const PHOTOS_REMEMBERED = 12;
const NONE: CutoutOptions = {};

const remembered = localValue(
  'touchUps',
  z.array(z.object({ photoKey: z.string(), touchUps: cutoutOptionsSchema })),
  [],
);

/** The box, strokes and turn that the owner last saved for a photo. */
export function useTouchUps(
  photoKey: string,
): [CutoutOptions, (touchUps: CutoutOptions) => Promise<void>] {
  const [photos, setPhotos] = useLocalValue(remembered);
  return [
    photos.find(photo => photo.photoKey === photoKey)?.touchUps ?? NONE,
    touchUps =>
      setPhotos(all =>
        [
          { photoKey, touchUps },
          ...all.filter(photo => photo.photoKey !== photoKey),
        ].slice(0, PHOTOS_REMEMBERED),
      ),
  ];
}
