import { isA, traitsOf } from '../../catalogue';
import type { Slot } from '../../schemas';

import { garmentTypeOf, oncePerPiece, type Piece, slotOf } from './piece';

/** The slots in the order that people put a look together. */
export const DRESSING_ORDER: readonly Slot[] = [
  'top',
  'bottom',
  'one-piece',
  'layer',
  'shoes',
  'accessory',
];

/** The same, with what covers the chest parted by layer instead of by type. */
export const RAILS = [
  'base',
  'bottom',
  'one-piece',
  'middle',
  'outer',
  'shoes',
  'accessory',
] as const;
export type Rail = (typeof RAILS)[number];

export const RAIL_LABELS: Record<Rail, { one: string; many: string }> = {
  base: { one: 'Top', many: 'Tops' },
  bottom: { one: 'Bottom', many: 'Bottoms' },
  'one-piece': { one: 'Dress', many: 'Dresses' },
  middle: { one: 'Layer', many: 'Layers' },
  outer: { one: 'Coat', many: 'Coats' },
  shoes: { one: 'Shoes', many: 'Shoes' },
  accessory: { one: 'Accessory', many: 'Accessories' },
};

export function railOf(piece: Piece): Rail | null {
  const slot = slotOf(piece);
  if (slot !== 'top' && slot !== 'layer') return slot;
  return traitsOf(piece).layer ?? 'base';
}

/** Where pieces go on the body, as bits. A blazer fits over a jumper. */
export const PLACE = {
  top: 1,
  knit: 2,
  blazer: 4,
  coat: 8,
  legs: 16,
  feet: 32,
};

const PLACES_OF_RAIL: Record<Rail, number> = {
  base: PLACE.top,
  bottom: PLACE.legs,
  'one-piece': PLACE.top | PLACE.legs,
  middle: PLACE.knit,
  outer: PLACE.coat,
  shoes: PLACE.feet,
  accessory: 0,
};

/** The places that a piece takes: a suit takes a blazer's and the legs. */
export const placesOf = oncePerPiece(piece => {
  const rail = railOf(piece);
  if (!rail) return 0;
  const { kind, type, twoPiece } = traitsOf(piece);
  if (isA(kind, 'dungarees')) return PLACE.legs;
  const isTailored = type === 'blazer' || type === 'suit';
  return (
    (isTailored ? PLACE.blazer : PLACES_OF_RAIL[rail]) |
    (twoPiece ? PLACE.legs : 0)
  );
});

/** A jumper or hoodie: a middle layer that needs nothing under it. */
export function isPullover(piece: Piece): boolean {
  const { layer, sleeves } = traitsOf(piece);
  return (
    layer === 'middle' && slotOf(piece) === 'top' && sleeves !== 'sleeveless'
  );
}

/** What a look lacks to be worn out of doors. A piece of no type may be either. */
export function missingSlots(pieces: readonly Piece[]): Slot[] {
  if (pieces.some(piece => !slotOf(piece))) return [];
  const places = pieces.reduce((taken, piece) => taken | placesOf(piece), 0);
  const missing: Slot[] = [];
  if (!(places & PLACE.top) && !pieces.some(isPullover)) missing.push('top');
  if (!(places & PLACE.legs)) missing.push('bottom');
  return missing;
}

/** Whether they take the same place. Accessories do so only within a type. */
export function piecesClash(one: Piece, other: Piece): boolean {
  if (placesOf(one) & placesOf(other)) return true;
  return (
    slotOf(one) === 'accessory' && garmentTypeOf(one) === garmentTypeOf(other)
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

/** With no top under it, a jumper is the top. */
export function inDressingOrder<P extends Piece>(pieces: readonly P[]): P[] {
  const hasTop = pieces.some(piece => placesOf(piece) & PLACE.top);
  const turn = (piece: P): number =>
    !hasTop && isPullover(piece) ? 0 : [...RAILS, null].indexOf(railOf(piece));
  return [...pieces].sort(
    (one, other) => turn(one) - turn(other) || placesOf(one) - placesOf(other),
  );
}

/** The outermost top and what covers the legs: what a look is remembered by. */
export function mainPieces<P extends Piece>(pieces: readonly P[]): P[] {
  const top =
    pieces.find(isPullover) ?? pieces.find(it => placesOf(it) & PLACE.top);
  return pieces.filter(it => it === top || placesOf(it) & PLACE.legs);
}
