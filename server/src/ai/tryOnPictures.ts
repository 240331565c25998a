import { type GarmentType, SLOT_OF_TYPE } from '@almirah/core/schemas';
import type { PictureFile } from '@almirah/imaging';

import type { ServerContext } from '../context';

/**
 * A cut-out's tile is about as large as it is painted, and far quicker to
 * decode. A dress is painted larger, and a photo has yet to be cut out.
 */
export async function readToTryOn(
  media: ServerContext['media'],
  ownerId: string,
  key: string,
  type: GarmentType,
): Promise<PictureFile> {
  const tile =
    SLOT_OF_TYPE[type] === 'one-piece'
      ? null
      : await media.find(ownerId, key, 'tile');
  return tile?.format === 'webp' ? tile.file : media.picture(ownerId, key);
}
