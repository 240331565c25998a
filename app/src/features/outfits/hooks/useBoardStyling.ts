import { useMemo, useRef, useState } from 'react';

import { samePieces } from '@almirah/core/records';
import { type Garment, MAX_PIECES, OCCASIONS } from '@almirah/core/schemas';
import {
  idsOf,
  inDressingOrder,
  type Rail,
  RAIL_LABELS,
  withPiece,
} from '@almirah/core/wardrobe/pieces';
import { type Conditions, conditionsFor } from '@almirah/core/wardrobe/stylist';

import { type Action, useToast } from '../../../components';
import { useServices } from '../../../services';
import { useConditions, usePiecesOf, useStylist } from '../../../shared/looks';

import type { Board } from './useBoard';

export interface BoardStyling {
  conditions: Conditions;
  /** Sets the weather and rain. The occasion is the outfit's own. */
  setSky(sky: Conditions): void;
  /** Adds a piece in place of any that it clashes with, or takes it off. */
  toggle(itemId: string): void;
  /** Straight after a piece replaced others, this puts them back on with it. */
  keepBoth: Action | null;
  /** Adds a rail's best match. */
  fill(rail: Rail): void;
  complete(): void;
  shuffle(): void;
}

/** So many shuffles back, a look may come round again. */
const SHUFFLES_REMEMBERED = 8;

export function useBoardStyling(
  board: Board,
  occasion: string | null,
): BoardStyling {
  const stylist = useStylist();
  const piecesOf = usePiecesOf();
  const [today] = useConditions();
  const { haptics } = useServices();
  const toast = useToast();
  const passedOver = useRef<string[][]>([]);
  const [swap, setSwap] = useState<Record<'after' | 'all', Garment[]>>();
  const [sky, setSky] = useState<Conditions>(() =>
    conditionsFor(board.pieces, today),
  );
  const conditions = useMemo(
    () => ({ ...sky, occasion: OCCASIONS.find(it => it === occasion) }),
    [sky, occasion],
  );

  function restyle(
    keep: string[],
    seen: string[][],
    whenUnchanged: string,
  ): void {
    const seed = passedOver.current.length;
    const {
      looks: [look],
      missing,
    } = stylist.complete({ ...conditions, keep, seen, seed, count: 1 });
    if (!look || samePieces(look.itemIds, board.itemIds)) {
      return toast(missing ?? look?.missing ?? whenUnchanged);
    }
    haptics.select();
    board.setPieces(piecesOf(look.itemIds));
    if (look.missing) toast(look.missing);
  }

  function toggle(itemId: string): void {
    const added = piecesOf([itemId]);
    const isOn = board.itemIds.includes(itemId);
    const after = isOn
      ? board.pieces.filter(piece => piece.id !== itemId)
      : added.reduce(withPiece, board.pieces);
    if (after.length > MAX_PIECES) {
      return toast(`An outfit holds ${MAX_PIECES} pieces. Remove one first.`);
    }
    haptics.select();
    board.setPieces(after);
    const all = inDressingOrder([...board.pieces, ...added]);
    const couldKeepAll =
      !isOn && after.length < all.length && all.length <= MAX_PIECES;
    setSwap(couldKeepAll ? { after, all } : undefined);
  }

  const hasJustSwapped = swap && samePieces(idsOf(swap.after), board.itemIds);
  return {
    conditions,
    setSky,
    toggle,

    keepBoth: hasJustSwapped
      ? {
          label:
            swap.all.length - swap.after.length > 1 ? 'Wear all' : 'Wear both',
          onPress: () => board.setPieces(swap.all),
        }
      : null,

    fill(rail) {
      const [best] = stylist.rank(rail, board.itemIds, conditions);
      if (best) toggle(best.itemId);
      else
        toast(`No ${RAIL_LABELS[rail].many.toLowerCase()} in your closet yet`);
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
