import { lruMemoize } from '@reduxjs/toolkit';

import type { Day } from '@almirah/core/basics/dates';
import { type Garment, isGarment, type Item } from '@almirah/core/schemas';
import {
  createStylist,
  type Stylist,
  type Wardrobe,
} from '@almirah/core/wardrobe/stylist';

import { type ById, useRows, useToday, useUseDays } from '../../hooks';

const garmentsAmong = lruMemoize((items: readonly Item[]) =>
  items.filter(isGarment),
);

/** One stylist serves every screen, so the owner's history is read once. */
const stylistFor = lruMemoize(
  (
    garments: Wardrobe['garments'],
    uses: ById<readonly Day[]>,
    outfits: Wardrobe['outfits'],
    calendarEntries: Wardrobe['calendarEntries'],
    dismissedLooks: Wardrobe['dismissedLooks'],
    today: Day,
  ) => {
    const daysUsed = (itemId: string): readonly Day[] => uses[itemId] ?? [];
    return createStylist(
      { garments, daysUsed, outfits, calendarEntries, dismissedLooks },
      today,
    );
  },
);

/** Every garment, the sold and archived ones too. */
export function useGarments(): readonly Garment[] {
  return garmentsAmong(useRows('items'));
}

export function useStylist(): Stylist {
  return stylistFor(
    useGarments(),
    useUseDays(),
    useRows('outfits'),
    useRows('calendarEntries'),
    useRows('dismissedLooks'),
    useToday(),
  );
}
