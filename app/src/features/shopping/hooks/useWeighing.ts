import { useMemo } from 'react';

import type { Garment } from '@almirah/core/schemas';
import { type Weighing, weighUp } from '@almirah/core/wardrobe/shopping';

import { useToday, useUseDays, useUser } from '../../../hooks';
import { useGarments, useStylist } from '../../../shared/looks';

export function useWeighing(
  piece: Garment,
  priceMinor: number | null,
): Weighing {
  const garments = useGarments();
  const stylist = useStylist();
  const uses = useUseDays();
  const today = useToday();
  const { currency } = useUser();
  const atPrice = useMemo(
    () =>
      weighUp(piece, {
        garments,
        stylist,
        daysUsed: id => uses[id] ?? [],
        currency,
        today,
      }),
    [piece, garments, stylist, uses, currency, today],
  );
  return atPrice(priceMinor);
}
