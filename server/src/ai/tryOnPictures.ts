import {
  type GarmentType,
  PICTURE_SIDES,
  SLOT_OF_TYPE,
} from '@almirah/core/schemas';
import type { PictureFile } from '@almirah/imaging';

import type { ServerContext } from '../context';

/**
 * A large cut-out's tile is about as large as it is painted, and far quicker to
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
  const isQuicker =
    tile?.format === 'webp' &&
    Math.max(tile.width, tile.height) > PICTURE_SIDES.tile;
  return isQuicker ? tile.file : media.picture(ownerId, key);
}
