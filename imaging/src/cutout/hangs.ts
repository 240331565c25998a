import { SLOT_OF_TYPE } from '@almirah/core/schemas';

import type { Scores } from '../network';
import { guessGarment } from '../recognition/garmentsOnly';

/** Whether this is a garment with a top to hang from, unlike shoes, hats and other things. */
export function hangs(scores: Scores): boolean {
  const type = guessGarment(scores)?.kinds[0]?.garment?.type;
  return !!type && !['shoes', 'accessory'].includes(SLOT_OF_TYPE[type]);
}
