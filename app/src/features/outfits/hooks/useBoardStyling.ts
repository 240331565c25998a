import { useRef } from 'react';

import { SLOT_PLURALS } from '@almirah/core/catalogue';
import { MAX_PIECES, type Occasion, type Slot } from '@almirah/core/schemas';
import { lookKey, withPiece } from '@almirah/core/wardrobe/pieces';
import { conditionsFor } from '@almirah/core/wardrobe/stylist';

import { useToast } from '../../../components';
import { useServices } from '../../../services';
import { useConditions, usePiecesOf, useStylist } from '../../../shared/looks';

import type { Board } from './useBoard';

interface BoardStyling {
  /** Adds a piece in place of any that it clashes with, or takes it off. */
  toggle(itemId: string): void;
  /** Adds a slot's best match. */
  fill(slot: Slot): void;
  complete(): void;
  shuffle(): void;
}

/** So many shuffles back, a look may come round again. */
const SHUFFLES_REMEMBERED = 8;

export function useBoardStyling(
  board: Board,
  occasion: Occasion | undefined,
): BoardStyling {
  const stylist = useStylist();
  const piecesOf = usePiecesOf();
  const [today] = useConditions();
  const { haptics } = useServices();
  const toast = useToast();
  const passedOver = useRef<string[][]>([]);

  function restyle(
    keep: string[],
    seen: string[][],
    whenUnchanged: string,
  ): void {
    const conditions = {
      ...conditionsFor(piecesOf(keep), today),
      ...(occasion && { occasion }),
    };
    const request = { keep, seen, seed: passedOver.current.length, count: 2 };
    // An outfit is for any day, so today's weather is only the first thing tried.
    const forToday = stylist.complete({ ...request, ...conditions });
    const { looks, missing } = forToday.missing
      ? stylist.complete({ ...request, occasion })
      : forToday;
    const look = looks.find(
      ({ itemIds }) => lookKey(itemIds) !== lookKey(board.itemIds),
    );
    if (!look) return toast(missing ?? whenUnchanged);
    haptics.select();
    board.setPieces(piecesOf(look.itemIds));
  }

  function toggle(itemId: string): void {
    const next = board.itemIds.includes(itemId)
      ? board.pieces.filter(piece => piece.id !== itemId)
      : piecesOf([itemId]).reduce(withPiece, board.pieces);
    if (next.length > MAX_PIECES) {
      return toast(`An outfit holds ${MAX_PIECES} pieces. Remove one first.`);
    }
    haptics.select();
    board.setPieces(next);
  }

  return {
    toggle,

    fill(slot) {
      const [best] = stylist.rank(slot, board.itemIds, { occasion });
      if (best) toggle(best.itemId);
      else toast(`No ${SLOT_PLURALS[slot].toLowerCase()} in your closet yet`);
    },

    complete: () => restyle(board.itemIds, [], 'This look is complete'),

    shuffle() {
      passedOver.current.push(board.itemIds);
      restyle(
        board.locked,
        passedOver.current.slice(-SHUFFLES_REMEMBERED),
        'No other look fits',
      );
    },
  };
}
