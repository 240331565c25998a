import { useMemo, useState } from 'react';
import { xor } from 'es-toolkit/array';

import type { Garment, Outfit, Placement } from '@almirah/core/schemas';
import {
  arrangeWithGaps,
  carryLayout,
  type Gap,
  placePieces,
  restack,
  withinCanvas,
} from '@almirah/core/wardrobe/collage';
import { idsOf, type Rail } from '@almirah/core/wardrobe/pieces';

import { usePieces, usePiecesOf } from '../../../shared/looks';

type Arrangement = Pick<Outfit, 'itemIds' | 'layout'>;

export interface Board {
  pieces: Garment[];
  itemIds: string[];
  /** Null until the owner moves something: the pieces lay themselves out. */
  layout: Placement[] | null;
  /** Where the pieces are shown, back to front. */
  placements: Placement[];
  gaps: Gap[];
  selected: Placement | undefined;
  locked: string[];
  canUndo: boolean;
  setPieces(pieces: Garment[]): void;
  place(placement: Placement): void;
  restack(itemId: string, to: 'front' | 'back'): void;
  tidy(): void;
  undo(): void;
  select(itemId: string | null): void;
  toggleLock(itemId: string): void;
}

/**
 * The builder's canvas, with room left for a piece of the `wanted` rail. It
 * takes up the pieces that a try-on hands back, as a step that can be undone.
 */
export function useBoard(
  first: Arrangement,
  wanted: Rail | null,
  handedBack?: string[],
): Board {
  const piecesOf = usePiecesOf();
  const [takenUp, setTakenUp] = useState(handedBack);
  const [steps, setSteps] = useState([first]);
  const [selectedId, select] = useState<string | null>(null);
  const [locked, setLocked] = useState<string[]>([]);
  const current = steps[steps.length - 1]!;
  const { layout } = current;
  const pieces = usePieces(current.itemIds);
  const itemIds = useMemo(() => idsOf(pieces), [pieces]);
  const { placements, gaps } = useMemo(
    () =>
      layout
        ? { placements: placePieces(pieces, layout), gaps: [] }
        : arrangeWithGaps(pieces, wanted),
    [pieces, layout, wanted],
  );

  function step(change: Partial<Arrangement>): void {
    setSteps(earlier => [...earlier, { itemIds, layout, ...change }]);
  }

  function setPieces(next: Garment[]): void {
    step({ itemIds: idsOf(next), layout: carryLayout(layout, pieces, next) });
  }

  if (handedBack && handedBack !== takenUp) {
    setTakenUp(handedBack);
    setPieces(piecesOf(handedBack));
  }

  return {
    pieces,
    itemIds,
    layout,
    placements,
    gaps,
    selected: placements.find(({ itemId }) => itemId === selectedId),
    locked: locked.filter(itemId => itemIds.includes(itemId)),
    canUndo: steps.length > 1,
    setPieces,
    place(moved) {
      select(moved.itemId);
      step({
        layout: placements.map(it =>
          withinCanvas(it.itemId === moved.itemId ? moved : it),
        ),
      });
    },
    restack: (itemId, to) => step({ layout: restack(placements, itemId, to) }),
    tidy: () => step({ layout: null }),
    undo: () =>
      setSteps(earlier => earlier.slice(0, Math.max(1, earlier.length - 1))),
    select,
    toggleLock: itemId => setLocked(xor(locked, [itemId])),
  };
}
