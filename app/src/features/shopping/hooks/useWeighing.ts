import { useMemo, useState } from 'react';

import type { Garment } from '@almirah/core/schemas';
import { type Weighing, weighUp } from '@almirah/core/wardrobe/shopping';

import { useToday, useUseDays, useUser } from '../../../hooks';
import { useGarments, useStylist } from '../../../shared/looks';

export function useWeighing(
  piece: Garment,
  priceMinor: number | null,
): Weighing {
  const uses = useUseDays();
  // The closet as it was on opening, or a bought piece would meet its own twin.
  const [shopper] = useState({
    garments: useGarments(),
    stylist: useStylist(),
    daysUsed: (itemId: string) => uses[itemId] ?? [],
    currency: useUser().currency,
    today: useToday(),
  });
  return useMemo(() => weighUp(piece, shopper), [piece, shopper])(priceMinor);
}
