import { type Undoable, update } from '../../records';
import type { Garment, Occasion } from '../../schemas';

/** The owner's word on whether a garment is for an occasion. */
export function setOccasion(
  { id, clothing: { occasions, skipSuggestions } }: Garment,
  occasion: Occasion,
  isForIt: boolean,
): Undoable {
  const said = {
    occasions: { ...occasions, [occasion]: isForIt },
    ...(isForIt && { skipSuggestions: false }),
  };
  return {
    changes: [update('items', id, { clothing: said })],
    undo: [update('items', id, { clothing: { occasions, skipSuggestions } })],
  };
}
