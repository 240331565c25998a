import { traitsOf } from '../../catalogue';
import {
  BLANK_CLOTHING,
  type Colour,
  type Garment,
  type GarmentType,
  type Slot,
  SLOT_OF_TYPE,
  type Status,
} from '../../schemas';

/** What styling needs of a garment. */
export type Piece = Pick<Garment, 'id' | 'name' | 'status' | 'clothing'> &
  Partial<Pick<Garment, 'kindId'>>;

type Unavailability = 'laundry' | Exclude<Status, 'active'>;

/** A piece that nobody owns, to reason about a gap in a look or a closet. */
export function imaginedPiece(
  type: GarmentType,
  colour: Colour | null = null,
): Piece {
  const clothing = { ...BLANK_CLOTHING, type, colour };
  return { id: type, name: '', status: 'active', clothing };
}

/** Records never change in place, so what is derived from one stays true. */
export function oncePerPiece<T>(
  derive: (piece: Piece) => T,
): (piece: Piece) => T {
  const derived = new WeakMap<Piece, T>();
  return piece => {
    let value = derived.get(piece);
    if (value === undefined) {
      value = derive(piece);
      derived.set(piece, value);
    }
    return value;
  };
}

/** The stored type, or else the one that its kind has. */
export function garmentTypeOf(piece: Piece): GarmentType | null {
  return piece.clothing.type ?? traitsOf(piece).type;
}

export function slotOf(piece: Piece): Slot | null {
  const type = garmentTypeOf(piece);
  return type && SLOT_OF_TYPE[type];
}

export function unavailability(piece: Piece): Unavailability | null {
  if (piece.status !== 'active') return piece.status;
  return piece.clothing.inLaundry ? 'laundry' : null;
}

export function idsOf(pieces: readonly Piece[]): string[] {
  return pieces.map(piece => piece.id);
}

/** Equal for two looks of the same pieces, in any order. */
export function lookKey(itemIds: readonly string[]): string {
  return [...itemIds].sort().join(' ');
}
