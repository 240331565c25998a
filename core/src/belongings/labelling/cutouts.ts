import { pick } from 'es-toolkit/object';

import { type Undoable, update } from '../../records';
import {
  type Clothing,
  CUTOUT_FIELDS,
  type CutoutOptions,
  type CutoutResponse,
  cutoutSourceOf,
  type Item,
  showsOriginal,
  type TouchUp,
} from '../../schemas';

export type ShownCutout = Pick<Clothing, (typeof CUTOUT_FIELDS)[number]>;

const AUTOMATIC: CutoutOptions = {};

export function shownCutout(
  photoKey: string,
  { key, width, height }: CutoutResponse,
): ShownCutout {
  return {
    cutoutKey: key,
    cutoutAspect: width / height,
    cutoutSource: photoKey,
  };
}

/** What the owner last saved for one of an item's photos. */
export function touchUpOf({ touchUps }: Item, photo: string): TouchUp {
  return (
    touchUps.find(each => each.photo === photo) ?? {
      photo,
      edits: AUTOMATIC,
      useOriginal: false,
    }
  );
}

/** Whether it is a garment whose cover is still to be cut out. */
export function needsCutout(item: Item): boolean {
  const [cover] = item.photoKeys;
  if (!item.clothing || !cover) return false;
  return cutoutSourceOf(item) !== cover && !showsOriginal(item);
}

/** Saves a photo's touch-up, with the cut-out that the closet is to show. */
export function saveTouchUp(
  item: Item,
  touchUp: TouchUp,
  cutout?: CutoutResponse,
): Undoable {
  const { id, clothing } = item;
  const isShown = clothing && (cutout || touchUp.useOriginal);
  return {
    changes: [
      update(
        'items',
        id,
        isShown && cutout
          ? { clothing: shownCutout(touchUp.photo, cutout) }
          : {},
        { touchUps: { put: [touchUp] } },
      ),
    ],
    undo: [
      update(
        'items',
        id,
        isShown ? { clothing: pick(clothing, CUTOUT_FIELDS) } : {},
        { touchUps: { put: [touchUpOf(item, touchUp.photo)] } },
      ),
    ],
  };
}
