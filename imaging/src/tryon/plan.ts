import { type Slot, SLOT_OF_TYPE } from '@almirah/core/schemas';
import { canTuck } from '@almirah/core/wardrobe/fitting';

import { UNTAILORED, UPPER_CUTS, type UpperCut } from './tailor/cuts';
import type { Piece } from './tailor/fitting';

/** What is worn where. */
export interface Plan {
  bottom: Piece | null;
  /** Innermost first. */
  uppers: { piece: Piece; cut: UpperCut; open: boolean }[];
  /** Whether the innermost top goes inside the bottom. */
  tucked: boolean;
  /** What no piece covers. */
  bare: ('chest' | 'hips')[];
  shoes: Piece | null;
  accessories: Piece[];
  /** Pieces with no place on the figure: a second skirt, or socks. */
  spare: Piece[];
}

function placeOf({ type }: Piece): string | number {
  const slot = SLOT_OF_TYPE[type];
  return UPPER_CUTS[type]?.rank ?? (slot === 'accessory' ? type : slot);
}

/** Trousers show under a dress; any other bottom would be hidden by a one-piece. */
function isHidden({ type }: Piece, pieces: Piece[]): boolean {
  const short = type === 'skirt' || type === 'shorts';
  return (
    SLOT_OF_TYPE[type] === 'bottom' &&
    pieces.some(
      other => other.type === 'jumpsuit' || (other.type === 'dress' && short),
    )
  );
}

export function planOutfit(pieces: Piece[], tuck: boolean): Plan {
  const worn = pieces.filter(
    piece =>
      pieces.find(other => placeOf(other) === placeOf(piece)) === piece &&
      !UNTAILORED.includes(piece.type) &&
      !isHidden(piece, pieces),
  );
  const inSlot = (slot: Slot): Piece[] =>
    worn.filter(({ type }) => SLOT_OF_TYPE[type] === slot);
  const uppers = worn
    .flatMap(piece => {
      const cut = UPPER_CUTS[piece.type];
      return cut ? [{ piece, cut }] : [];
    })
    .sort((a, b) => a.cut.rank - b.cut.rank)
    .map((upper, index) => ({
      ...upper,
      open: index > 0 && upper.cut.opens === true,
    }));
  const bottom = inSlot('bottom')[0] ?? null;
  const bare: Plan['bare'] = [];
  if (uppers.length === 0) bare.push('chest');
  if (!bottom && inSlot('one-piece').length === 0) bare.push('hips');
  return {
    bottom,
    uppers,
    tucked: tuck && canTuck(worn.map(piece => piece.type)),
    bare,
    shoes: inSlot('shoes')[0] ?? null,
    accessories: inSlot('accessory'),
    spare: pieces.filter(piece => !worn.includes(piece)),
  };
}
