import { labelsInName, type Named, traitsOf } from '../../catalogue';
import {
  type Garment,
  type GarmentType,
  NUDGE_LIMITS,
  SLOT_OF_TYPE,
  type TryOnPiece,
} from '../../schemas';

/** The colour at the edges of every try-on picture, for a screen to carry on. */
export const TRY_ON_BACKDROP = '#f5f1ea';

export type Nudge = Required<Pick<TryOnPiece, 'scale' | 'lift'>>;
export const NO_NUDGE: Nudge = { scale: 1, lift: 0 };

/** One tap: about three centimetres on a hem, and two up or down. */
const STEPS: Nudge = { scale: 0.05, lift: 0.01 };

const CLOSE_FITTING: GarmentType[] = [
  'hat',
  'gloves',
  'swimsuit',
  'bra',
  'underwear',
];

/** Those that change how a garment of this type is worn. */
export function nudgesFor(type: GarmentType): (keyof Nudge)[] {
  if (type === 'boots') return ['scale'];
  if (type === 'socks') return ['lift'];
  const isFixed =
    SLOT_OF_TYPE[type] === 'shoes' || CLOSE_FITTING.includes(type);
  return isFixed ? [] : ['scale', 'lift'];
}

/** One step further, or null at the limit. */
export function nudged(
  nudge: Nudge,
  what: keyof Nudge,
  way: -1 | 1,
): Nudge | null {
  const value = Math.round((nudge[what] + way * STEPS[what]) * 100) / 100;
  const { least, most } = NUDGE_LIMITS[what];
  return value < least || value > most ? null : { ...nudge, [what]: value };
}

export function nudgeOf({ clothing }: Pick<Garment, 'clothing'>): Nudge {
  const { scale, lift } = { ...NO_NUDGE, ...clothing.styling };
  return { scale, lift };
}

/**
 * A garment, or the draft of one, as try-on takes it. Null when nothing says
 * what type it is. Only what its labels or its name state is passed as certain.
 */
export function tryOnPiece(
  garment: Named & Partial<Pick<Garment, 'photoKeys'>>,
): TryOnPiece | null {
  const { kind, type, colour, pattern, fit } = traitsOf(garment);
  if (!type) return null;
  const own = garment.clothing ?? {};
  const named = labelsInName(garment.name, type);
  return {
    key: own.cutoutKey ?? garment.photoKeys?.[0] ?? null,
    type,
    kindId: kind?.id,
    colour,
    pattern,
    sleeves: own.sleeves ?? named.sleeves,
    length: own.length ?? named.length,
    fit: own.fit ?? (fit === 'regular' ? null : fit),
    open: own.styling?.open,
  };
}
