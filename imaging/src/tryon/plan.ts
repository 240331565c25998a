import { uniqBy } from 'es-toolkit/array';

import { isA } from '@almirah/core/catalogue';
import { type GarmentType, SLOT_OF_TYPE } from '@almirah/core/schemas';
import { type Layer, layersOf, tuckOf } from '@almirah/core/wardrobe/fitting';

import type { Piece } from './tailor/fitting';

/** What is worn where. */
export interface Plan {
  /** Where no clothes cover the figure, and any swimwear or underwear that does. */
  nextToSkin: { over: 'chest' | 'hips'; piece: Piece | null }[];
  bottom: Piece | null;
  /** Innermost first. */
  uppers: Layer<Piece>[];
  /** How many of those go inside the bottom. */
  tucked: number;
  belt: Piece | null;
  tie: { piece: Piece; over: Piece } | null;
  shoes: Piece | null;
  hat: Piece | null;
  headscarf: Piece | null;
  accessories: Piece[];
  /** Pieces whose place was taken, such as a second skirt. */
  spare: Piece[];
}

/** Trousers show under a dress; any other bottom would be hidden by a one-piece. */
function isHidden({ type }: Piece, pieces: Piece[]): boolean {
  const short = type === 'skirt' || type === 'shorts';
  return pieces.some(
    other => other.type === 'jumpsuit' || (other.type === 'dress' && short),
  );
}

/** `tuck` is the owner's choice, if there is one. */
export function planOutfit(pieces: Piece[], tuck?: boolean): Plan {
  const first = (test: (piece: Piece) => boolean): Piece | null =>
    pieces.find(test) ?? null;
  const ofType = (...types: GarmentType[]): Piece | null =>
    first(({ type }) => types.includes(type));

  const uppers = layersOf(pieces);
  const tops = uppers.map(({ piece }) => piece);
  const bottom =
    first(
      piece =>
        SLOT_OF_TYPE[piece.type] === 'bottom' && !isHidden(piece, pieces),
    ) ?? (ofType('dress', 'jumpsuit') ? null : ofType('suit'));
  const nextToSkin: Plan['nextToSkin'] = [];
  if (uppers.every(({ open }) => open))
    nextToSkin.push({ over: 'chest', piece: ofType('swimsuit', 'bra') });
  if (!bottom && !ofType('dress', 'jumpsuit'))
    nextToSkin.push({ over: 'hips', piece: ofType('swimsuit', 'underwear') });

  const tuckable = tuckOf(pieces);
  const isTucked = tuckable && (tuckable.always || (tuck ?? tuckable.usually));
  const underDungarees = Math.max(
    0,
    tops.findIndex(({ type }) => type === 'jumpsuit'),
  );
  const tie = ofType('tie');
  const shirt = tops.find(({ type }) => type === 'shirt') ?? tops[0];
  const single = {
    bottom,
    belt: first(({ type, kind }) => type === 'belt' && !isA(kind, 'braces')),
    shoes: first(({ type }) => SLOT_OF_TYPE[type] === 'shoes'),
    hat: ofType('hat'),
    headscarf: first(({ kind }) => isA(kind, 'headscarf')),
  };
  const placed = [
    ...tops,
    ...Object.values(single),
    shirt && tie,
    ofType('swimsuit'),
    ofType('bra'),
    ofType('underwear'),
  ];
  const others = pieces.filter(piece => !placed.includes(piece));
  const accessories = uniqBy(
    others.filter(({ type }) => SLOT_OF_TYPE[type] === 'accessory'),
    ({ type }) => type,
  );
  return {
    ...single,
    nextToSkin,
    uppers,
    tucked: isTucked ? tops.indexOf(tuckable.top) + 1 : underDungarees,
    tie: tie && shirt ? { piece: tie, over: shirt } : null,
    accessories,
    spare: others.filter(piece => !accessories.includes(piece)),
  };
}
