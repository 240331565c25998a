import { listWords } from '@almirah/core/basics/text';
import { type CalendarEntry, isOwned } from '@almirah/core/schemas';
import { missingSlots } from '@almirah/core/wardrobe/pieces';

import { useToday } from '../../../hooks';
import { awayLabel } from '../../../shared/garments';
import { usePiecesOf } from '../../../shared/looks';

/** What stands in the way of a plan, or what has gone from an earlier look. */
export function useLookWarning(entry?: CalendarEntry): string | null {
  const pieces = usePiecesOf()(entry?.itemIds ?? []);
  const today = useToday();
  const isAhead = entry?.state === 'planned' && entry.date >= today;
  const [away, ...others] = pieces.filter(piece =>
    isAhead ? awayLabel(piece) : !isOwned(piece),
  );
  if (others.length > 0) return `${others.length + 1} pieces unavailable`;
  if (away) return `${awayLabel(away)}: ${away.name}`;
  const missing = isAhead ? missingSlots(pieces) : [];
  return missing.length > 0 ? `No ${listWords(missing, 'or')}` : null;
}
