import { useState } from 'react';
import { z } from 'zod';

import { localValue, useLocalValue } from '../../../hooks';

const hasTappedPiece = localValue('outfits.hasTappedPiece', z.boolean(), false);

/** Once learned, the tip stays until the next visit, so that nothing jumps. */
export function usePieceTip(): { tip: string | null; learn(): unknown } {
  const [learned, setLearned] = useLocalValue(hasTappedPiece);
  const [tip] = useState(learned ? null : 'Tap a piece to lock or swap it');
  return { tip, learn: () => learned || setLearned(true) };
}
