import { traitsOf } from '../../catalogue';
import type { Garment, GarmentType, Length } from '../../schemas';
import { drawingAspect } from '../drawing';
import { garmentTypeOf, type Piece } from '../pieces';

/** What laying out needs of a garment. */
export type PicturedPiece = Piece & Pick<Garment, 'photoKeys'>;

/** A piece's outline, in centimetres. */
export interface Outline {
  itemId: string;
  width: number;
  height: number;
}

/**
 * Laid flat: the side of a square with the same area, and the longest that
 * either side may be. Area holds up when sleeves are spread or folded, where
 * width alone does not. Shoes and accessories are larger than life, to be seen.
 */
const CENTIMETRES: Record<GarmentType, [extent: number, longest: number]> = {
  't-shirt': [66, 76],
  polo: [67, 76],
  shirt: [70, 88],
  blouse: [66, 84],
  tank: [50, 64],
  'long-sleeve': [70, 92],
  sweater: [70, 92],
  hoodie: [75, 92],
  cardigan: [70, 88],
  blazer: [72, 88],
  jacket: [71, 88],
  coat: [82, 100],
  waistcoat: [52, 66],
  suit: [100, 140],
  trousers: [68, 96],
  jeans: [67, 96],
  leggings: [61, 94],
  shorts: [47, 54],
  skirt: [66, 76],
  dress: [92, 122],
  jumpsuit: [90, 140],
  swimsuit: [52, 72],
  sneakers: [43, 52],
  boots: [45, 54],
  sandals: [40, 50],
  heels: [40, 50],
  shoes: [41, 52],
  bag: [38, 46],
  hat: [26, 36],
  scarf: [32, 46],
  belt: [22, 36],
  jewellery: [23, 30],
  watch: [18, 28],
  sunglasses: [18, 30],
  tie: [24, 56],
  gloves: [26, 32],
  socks: [26, 34],
  underwear: [26, 36],
  bra: [30, 38],
};
const UNKNOWN_CENTIMETRES = [60, 80] as const;
/** A short skirt is no wider than a long one, so it takes less of the canvas. */
const SKIRT_SHARES: Partial<Record<Length, number>> = {
  thigh: 0.68,
  knee: 0.85,
};

/** A top with its sleeves spread wide is still this long, or it looks like a child's. */
const SPREAD = { height: 62, width: 118 };

/** Width over height of what is shown: a cut-out, a square photo or a drawing. */
export function aspectOf(piece: PicturedPiece): number {
  const { cutoutKey, cutoutAspect } = piece.clothing;
  if (cutoutKey && cutoutAspect) return cutoutAspect;
  const isPhoto = !cutoutKey && piece.photoKeys.length > 0;
  return isPhoto ? 1 : drawingAspect(traitsOf(piece));
}

export function outlineOf(piece: PicturedPiece): Outline {
  const type = garmentTypeOf(piece);
  const { length, sleeves } = traitsOf(piece);
  const [extent, longest] = type ? CENTIMETRES[type] : UNKNOWN_CENTIMETRES;
  const stretch = Math.sqrt(aspectOf(piece));
  const share = (type === 'skirt' && SKIRT_SHARES[length!]) || 1;
  const spread =
    sleeves === 'long' && length === 'hip'
      ? Math.min(SPREAD.height * stretch, SPREAD.width / stretch)
      : 0;
  const side = Math.max(
    spread,
    Math.min(extent * share, longest / stretch, longest * stretch),
  );
  return { itemId: piece.id, width: side * stretch, height: side / stretch };
}
