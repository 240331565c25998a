import { useCallback, useMemo, useState } from 'react';
import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';

import { MAX_LOOKS_SEEN } from '@almirah/core/schemas';
import { lookKey } from '@almirah/core/wardrobe/pieces';
import type { Conditions } from '@almirah/core/wardrobe/stylist';

import { localValue, useLocalValue, useToday } from '../../../hooks';
import { useStylist } from '../../../shared/looks';

type Looks = readonly { itemIds: string[] }[];

/** What Suggest outfit has shown on a day, the latest first. */
const SHOWN = localValue(
  'outfits.suggested',
  z.object({
    day: z.string(),
    visits: z.int(),
    looks: z.array(z.array(z.string())),
  }),
  { day: '', visits: 0, looks: [] },
);

function latest(looks: Looks, earlier: string[][]): string[][] {
  const all = [...looks.map(look => look.itemIds), ...earlier];
  return uniqBy(all, lookKey).slice(0, MAX_LOOKS_SEEN);
}

/** Steers a visit away from Today's looks, and from those of the day's earlier visits. */
export function useFreshLooks(
  conditions: Conditions,
  onToday?: string[][],
): { fresh: { seed: number; seen: string[][] }; remember(looks: Looks): void } {
  const day = useToday();
  const [shown, store] = useLocalValue(SHOWN);
  // Held as they were on arrival, so that an answer does not change its own question.
  const [stylist] = useState(useStylist());
  const [{ visits, looks }] = useState(
    shown.day === day ? shown : { visits: 0, looks: [] },
  );
  return {
    fresh: useMemo(
      () => ({
        seed: visits + 1,
        seen: latest(stylist.suggest(conditions).looks, [
          ...(onToday ?? []),
          ...looks,
        ]),
      }),
      [stylist, conditions, onToday, visits, looks],
    ),
    remember: useCallback(
      offered =>
        void store({ day, visits: visits + 1, looks: latest(offered, looks) }),
      [store, day, visits, looks],
    ),
  };
}
