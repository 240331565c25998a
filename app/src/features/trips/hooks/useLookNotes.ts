import type { TripLook } from '@almirah/core/schemas';
import { missingSlots } from '@almirah/core/wardrobe/pieces';
import type { Trip } from '@almirah/core/wardrobe/trips';

import { awayLabel } from '../../../shared/garments';
import { usePieces, useStylist } from '../../../shared/looks';

/** What is amiss with one of a trip's looks, if anything. */
export function useLookNote(
  { forecast }: Trip,
  { itemIds, occasion }: TripLook,
): string | undefined {
  const stylist = useStylist();
  const pieces = usePieces(itemIds);
  const away = pieces.find(awayLabel);
  const [bare] = missingSlots(pieces);
  if (pieces.length === 0) return 'No look yet.';
  if (away) return `${awayLabel(away)}: ${away.name}.`;
  if (bare) return `Missing: a ${bare}.`;
  return stylist.appraise(pieces, { ...forecast, occasion }).missing;
}
