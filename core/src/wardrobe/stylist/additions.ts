import { traitsOf } from '../../catalogue';
import {
  type Colour,
  type GarmentType,
  OCCASIONS,
  type Slot,
  SLOT_OF_TYPE,
  WEATHERS,
} from '../../schemas';
import { imaginedPiece, oncePerPiece, type Piece, slotOf } from '../pieces';

import { agree } from './agreement';
import { harmony } from './harmony';
import { profileOf } from './profile';
import { suits } from './suiting';

export interface Addition {
  slot: Slot;
  type: GarmentType;
  colour: Colour;
  /** The owned tops, or bottoms, that it would go well with. */
  newOutfits: number;
}

const STAPLES: Partial<Record<GarmentType, Colour[]>> = {
  't-shirt': ['white', 'black', 'grey', 'navy'],
  shirt: ['white', 'blue'],
  blouse: ['white', 'black', 'cream'],
  sweater: ['grey', 'navy', 'cream', 'black'],
  jeans: ['blue', 'black', 'white'],
  trousers: ['black', 'navy', 'beige', 'grey'],
  shorts: ['blue', 'beige', 'black'],
  skirt: ['black', 'navy', 'beige'],
};

/** Advised only to someone who already wears them. */
const NOT_FOR_EVERYONE: readonly GarmentType[] = ['blouse', 'skirt'];

const WEATHER_BITS = 2 ** WEATHERS.length - 1;

/** One bit for each weather that a piece suits, then for each occasion. */
const usesOf = oncePerPiece(piece =>
  [
    ...WEATHERS.map(weather => ({ weather })),
    ...OCCASIONS.map(occasion => ({ occasion })),
  ].reduce((bits, use, at) => bits | (Number(suits(piece, use)) << at), 0),
);

function goTogether(one: Piece, other: Piece): boolean {
  const shared = usesOf(one) & usesOf(other);
  return (
    (shared & WEATHER_BITS) > 0 &&
    shared > WEATHER_BITS &&
    agree(profileOf(one), profileOf(other)) &&
    harmony(profileOf(one), profileOf(other)) >= 0
  );
}

/** The staple, not yet owned, that would pair with most of the closet. */
export function bestAddition(garments: readonly Piece[]): Addition | null {
  const closet = garments.filter(piece => piece.status === 'active');
  const owned = closet.map(traitsOf);
  const tops = closet.filter(piece => slotOf(piece) === 'top');
  const bottoms = closet.filter(piece => slotOf(piece) === 'bottom');
  let best: Addition | null = null;
  for (const type of Object.keys(STAPLES) as GarmentType[]) {
    const ofType = owned.filter(piece => piece.type === type);
    if (ofType.length === 0 && NOT_FOR_EVERYONE.includes(type)) continue;
    const slot = SLOT_OF_TYPE[type];
    for (const colour of STAPLES[type] ?? []) {
      if (ofType.some(piece => piece.colour === colour)) continue;
      const staple = imaginedPiece(type, colour);
      const newOutfits = (slot === 'top' ? bottoms : tops).filter(partner =>
        goTogether(staple, partner),
      ).length;
      if (newOutfits > (best?.newOutfits ?? 0)) {
        best = { slot, type, colour, newOutfits };
      }
    }
  }
  return best;
}
