import { useState } from 'react';

import { update } from '@almirah/core/records';
import {
  type Figure,
  type Garment,
  MIN_PIECES,
  type Outfit,
  type Placement,
  type Styling,
  type TryOnOptions,
  tryOnOptionsSchema,
  type TryOnPiece,
  type TryOnRequest,
} from '@almirah/core/schemas';
import { carryLayout, placePieces } from '@almirah/core/wardrobe/collage';
import {
  canOpen,
  figureOf,
  layersOf,
  nudgeOf,
  type Shape,
  tryOnPiece,
  tuckOf,
} from '@almirah/core/wardrobe/fitting';
import { idsOf, withPiece } from '@almirah/core/wardrobe/pieces';

import { localValue, useLocalValue, useSave, useUser } from '../../../hooks';
import { usePiecesOf } from '../../../shared/looks';

/** The build, tone and tuck that release 1.0.0 kept on the phone. They hold until others are chosen. */
const CHOSEN_EARLIER = localValue<TryOnOptions>(
  'tryOn.figure',
  tryOnOptionsSchema,
  {},
);

/** The look being tried on, and everything about it that the owner can change. */
export interface Fitting {
  pieces: Garment[];
  itemIds: string[];
  /** Pieces of no known type, which the figure cannot wear. */
  untyped: Garment[];
  layout: Placement[];
  figure: Figure;
  tucked: boolean;
  /** Null when the look leaves no choice. */
  setTucked: ((tucked: boolean) => void) | null;
  /** What to ask the server for. Null with too few pieces. */
  worn: TryOnRequest | null;
  laidFlat: TryOnRequest | null;
  /** Null for a piece that does not open. */
  isOpen(garment: Garment): boolean | null;
  /** Both are kept on the garment, for every look. */
  reshape(garment: Garment, change: Partial<Shape>): void;
  restyle(garment: Garment, change: Styling): void;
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
  const save = useSave();
  const [earlier] = useLocalValue(CHOSEN_EARLIER);
  const figure = useUser().figure ?? figureOf(earlier);
  const pieces = piecesOf(chosenIds);

  function restyle({ id, clothing }: Garment, change: Styling): void {
    const styling = { ...clothing.styling, ...change };
    void save([update('items', id, { clothing: { styling } })]);
  }

  const described = pieces.flatMap(garment => {
    const piece = tryOnPiece(garment);
    return piece ? { ...piece, garment } : [];
  });
  const toWear = described.map(({ garment, ...piece }) => ({
    ...piece,
    ...nudgeOf(garment),
  }));
  const tuck = tuckOf(described);
  const tucked = Boolean(
    tuck &&
    (tuck.always ||
      (tuck.top.garment.clothing.styling?.tucked ??
        (earlier.tuck || tuck.usually))),
  );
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
    tucked,
    setTucked:
      tuck && !tuck.always
        ? next => restyle(tuck.top.garment, { tucked: next })
        : null,
    worn: requestFor(toWear, { ...figure, tuck: tucked }),
    laidFlat: requestFor(toLay),
    isOpen: ({ id }) =>
      layersOf(described).find(
        ({ piece }) => piece.garment.id === id && canOpen(piece),
      )?.open ?? null,
    reshape: ({ id }, clothing) =>
      void save([update('items', id, { clothing })]),
    restyle,
    putOn(itemId, insteadOf) {
      const staying = pieces.filter(({ id }) => id !== insteadOf);
      setChosenIds(idsOf(piecesOf([itemId]).reduce(withPiece, staying)));
    },
    takeOff: itemId => setChosenIds(chosenIds.filter(id => id !== itemId)),
  };
}
