import { useState } from 'react';

import {
  type Garment,
  MIN_PIECES,
  type Outfit,
  type Placement,
  type TryOnOptions,
  tryOnOptionsSchema,
  type TryOnPiece,
  type TryOnRequest,
} from '@almirah/core/schemas';
import { carryLayout, placePieces } from '@almirah/core/wardrobe/collage';
import {
  canTuck,
  NO_NUDGE,
  type Nudge,
  tryOnPiece,
} from '@almirah/core/wardrobe/fitting';
import { idsOf, withPiece } from '@almirah/core/wardrobe/pieces';

import { localValue, useLocalValue } from '../../../hooks';
import { usePiecesOf } from '../../../shared/looks';

type Figure = Required<TryOnOptions>;

const FIGURE = localValue<Figure>(
  'tryOn.figure',
  tryOnOptionsSchema.required(),
  { build: 'feminine', tone: 'sand', tuck: false },
);

/** The look being tried on, and everything about it that the owner can change. */
export interface Fitting {
  pieces: Garment[];
  itemIds: string[];
  /** Pieces of no known type, which the figure cannot wear. */
  untyped: Garment[];
  layout: Placement[];
  figure: Figure;
  tuckable: boolean;
  /** What to ask the server for. Null with too few pieces. */
  worn: TryOnRequest | null;
  laidFlat: TryOnRequest | null;
  nudgeOf(itemId: string): Nudge;
  setNudge(itemId: string, nudge: Nudge): void;
  setFigure(change: TryOnOptions): void;
  /** Also takes off whatever cannot be worn with it. */
  putOn(itemId: string, insteadOf?: string): void;
  takeOff(itemId: string): void;
}

function requestFor(
  pieces: TryOnPiece[],
  options: TryOnOptions = {},
): TryOnRequest | null {
  return pieces.length < MIN_PIECES ? null : { ...options, pieces };
}

export function useFitting(
  firstIds: string[],
  outfit: Outfit | undefined,
): Fitting {
  const piecesOf = usePiecesOf();
  const [chosenIds, setChosenIds] = useState(firstIds);
  const [nudges, setNudges] = useState<Record<string, Nudge>>({});
  const [figure, storeFigure] = useLocalValue(FIGURE);
  const pieces = piecesOf(chosenIds);
  const nudgeOf = (itemId: string): Nudge => nudges[itemId] ?? NO_NUDGE;

  const toWear = pieces.flatMap(garment => {
    const piece = tryOnPiece(garment);
    return piece ? { ...piece, ...nudgeOf(garment.id) } : [];
  });
  const layout = placePieces(
    pieces,
    outfit
      ? carryLayout(outfit.layout, piecesOf(outfit.itemIds), pieces)
      : null,
  );
  const toLay = layout.flatMap(({ itemId, ...placement }) =>
    piecesOf([itemId])
      .flatMap(garment => tryOnPiece(garment) ?? [])
      .map(piece => ({ ...piece, placement })),
  );

  return {
    pieces,
    itemIds: idsOf(pieces),
    untyped: pieces.filter(garment => !tryOnPiece(garment)),
    layout,
    figure,
    tuckable: canTuck(toWear.map(piece => piece.type)),
    worn: requestFor(toWear, figure),
    laidFlat: requestFor(toLay),
    nudgeOf,
    setNudge: (itemId, nudge) => setNudges({ ...nudges, [itemId]: nudge }),
    setFigure: change => storeFigure({ ...figure, ...change }),
    putOn(itemId, insteadOf) {
      const staying = pieces.filter(({ id }) => id !== insteadOf);
      setChosenIds(idsOf(piecesOf([itemId]).reduce(withPiece, staying)));
    },
    takeOff: itemId => setChosenIds(chosenIds.filter(id => id !== itemId)),
  };
}
