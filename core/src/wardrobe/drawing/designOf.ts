import {
  type Kind,
  type KindId,
  kindOfType,
  type Traits,
} from '../../catalogue';
import type { GarmentType } from '../../schemas';

import { ACCESSORIES } from './designs/accessories';
import { BOTTOMS, FINER_BOTTOMS } from './designs/bottoms';
import { FINERY } from './designs/finery';
import { HATS } from './designs/hats';
import { FINER_KNITS, KNITS } from './designs/knits';
import { LAYERS } from './designs/layers';
import { DRESSES, ONE_PIECES } from './designs/onePieces';
import { OUTERWEAR } from './designs/outerwear';
import { FINER_SHOES, SHOES } from './designs/shoes';
import { SKIRTS } from './designs/skirts';
import { FINER_SMALLS, SMALLS } from './designs/smalls';
import { hanger, TAILORING } from './designs/tailoring';
import { FINER_TOPS, TOPS } from './designs/tops';
import type { Cutter, Design, Designs } from './types';

/** What decides a garment's outline. */
export type Outlined = Partial<
  Pick<Traits, 'type' | 'kind' | 'sleeves' | 'length'>
>;

const BY_TYPE: Record<GarmentType, Design | Cutter> = {
  ...TOPS,
  ...KNITS,
  ...LAYERS,
  ...BOTTOMS,
  skirt: SKIRTS['pleated-skirt'],
  ...ONE_PIECES,
  ...SHOES,
  ...ACCESSORIES,
  ...TAILORING,
  ...SMALLS,
};

const BY_KIND: Designs = {
  ...FINER_TOPS,
  ...FINER_KNITS,
  ...OUTERWEAR,
  ...FINER_BOTTOMS,
  ...SKIRTS,
  ...DRESSES,
  ...FINER_SHOES,
  ...HATS,
  ...FINERY,
  ...FINER_SMALLS,
};

/** The nearest kind of that type with a design of its own. */
function drawnKind(
  kind: Kind | null | undefined,
  type: GarmentType,
): KindId | null {
  if (kind?.garment?.type !== type) return null;
  return BY_KIND[kind.id] ? kind.id : drawnKind(kind.broader, type);
}

const made = new Map<string, Design>();

/** Its kind's design, else a broader kind's, else its type's. */
export function designOf({ type, kind, sleeves, length }: Outlined): Design {
  if (!type) return hanger;
  const id = drawnKind(kind, type);
  const design = id ? BY_KIND[id]! : BY_TYPE[type];
  if (typeof design !== 'function') return design;

  const usual =
    kind?.garment?.type === type ? kind.garment : kindOfType(type).garment!;
  const shape = {
    sleeves: sleeves ?? usual.sleeves,
    length: length ?? usual.length,
  };
  const key = `${type} ${id} ${shape.sleeves} ${shape.length}`;
  if (!made.has(key)) made.set(key, design(shape));
  return made.get(key)!;
}
