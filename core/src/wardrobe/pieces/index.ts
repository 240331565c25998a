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

/** Tops, bottoms and one-pieces: what a look is built on and remembered by. */
export function isBase(piece: Piece): boolean {
  const slot = slotOf(piece);
  return slot === 'top' || slot === 'bottom' || slot === 'one-piece';
}

/** Whether one slot takes the other's place. Accessories add up instead. */
export function slotsClash(one: Slot | null, other: Slot | null): boolean {
  if (one === other) return one !== null && one !== 'accessory';
  const rest = one === 'one-piece' ? other : other === 'one-piece' ? one : null;
  return rest === 'top' || rest === 'bottom';
}

export function piecesClash(one: Piece, other: Piece): boolean {
  const type = garmentTypeOf(one);
  return (
    slotsClash(slotOf(one), slotOf(other)) ||
    (type !== null && type === garmentTypeOf(other))
  );
}

/** Adds a piece and drops those that it replaces. */
export function withPiece<P extends Piece>(
  chosen: readonly P[],
  added: P,
): P[] {
  const staying = chosen.filter(
    piece => piece.id !== added.id && !piecesClash(piece, added),
  );
  return inDressingOrder([...staying, added]);
}

/** The slots in the order that people put a look together. */
export const DRESSING_ORDER: readonly Slot[] = [
  'top',
  'bottom',
  'one-piece',
  'layer',
  'shoes',
  'accessory',
];

export function inDressingOrder<P extends Piece>(pieces: readonly P[]): P[] {
  const place = (piece: P): number =>
    [...DRESSING_ORDER, null].indexOf(slotOf(piece));
  return [...pieces].sort((one, other) => place(one) - place(other));
}

export function idsOf(pieces: readonly Piece[]): string[] {
  return pieces.map(piece => piece.id);
}

/** Equal for two looks of the same pieces, in any order. */
export function lookKey(itemIds: readonly string[]): string {
  return [...itemIds].sort().join(' ');
}
