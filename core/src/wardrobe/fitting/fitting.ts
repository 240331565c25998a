import { traitsOf } from '../../catalogue';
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

/** The garment as try-on takes it, or null when nothing says what type it is. */
export function tryOnPiece(
  garment: Pick<Garment, 'id' | 'name' | 'status' | 'clothing' | 'photoKeys'>,
): TryOnPiece | null {
  const { type, colour, pattern } = traitsOf(garment);
  return (
    type && {
      key: garment.clothing.cutoutKey ?? garment.photoKeys[0] ?? null,
      type,
      colour,
      pattern,
    }
  );
}

/** Whether a look has a top that could go inside its bottom. */
export function canTuck(types: readonly GarmentType[]): boolean {
  const slots = types
    .filter(type => type !== 'hoodie')
    .map(type => SLOT_OF_TYPE[type]);
  return (
    slots.includes('top') &&
    slots.includes('bottom') &&
    !slots.includes('one-piece')
  );
}
