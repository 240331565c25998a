import type { TripLook } from '@almirah/core/schemas';
import { missingSlots } from '@almirah/core/wardrobe/pieces';
import type { Trip } from '@almirah/core/wardrobe/trips';

import { awayLabel } from '../../../shared/garments';
import { usePiecesOf, useStylist } from '../../../shared/looks';

/** Says what is amiss with any of a trip's looks, if anything. */
export function useLookNotes({
  forecast,
}: Trip): (look: TripLook) => string | undefined {
  const stylist = useStylist();
  const piecesOf = usePiecesOf();
  return ({ itemIds, occasion }) => {
    const pieces = piecesOf(itemIds);
    const away = pieces.find(awayLabel);
    const [bare] = missingSlots(pieces);
    if (pieces.length === 0) return 'No look yet.';
    if (away) return `${awayLabel(away)}: ${away.name}.`;
    if (bare) return `Missing: a ${bare}.`;
    return stylist.appraise(pieces, { ...forecast, occasion }).missing;
  };
}
