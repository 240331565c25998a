import type { TripLook } from '@almirah/core/schemas';
import {
  changeTrip,
  type Itinerary,
  type PackingWishes,
  packLooks,
  takenAnyway,
  type Trip,
  type TripChange,
} from '@almirah/core/wardrobe/trips';

import { useAccount, useRows, useSave, useToday } from '../../../hooks';
import { useGarments, useStylist } from '../../../shared/looks';

type Pack = (itinerary: Itinerary, wishes?: PackingWishes) => TripLook[];

/** Fills the looks that have no pieces, making use of what a trip already takes. */
export function usePack(trip?: Trip): Pack {
  const closet = {
    stylist: useStylist(),
    garments: useGarments(),
    dismissedLooks: useRows('dismissedLooks'),
    today: useToday(),
  };
  return (itinerary, wishes) =>
    packLooks(closet, itinerary, {
      taken: trip && takenAnyway(trip),
      ...wishes,
    });
}

type SaveTrip = (
  trip: Trip,
  change: TripChange,
  message: string,
) => Promise<boolean>;

/** Saves a change to a trip and its plans, with Undo. */
export function useSaveTrip(): SaveTrip {
  const account = useAccount();
  const save = useSave();
  const today = useToday();
  return (trip, change, message) => {
    const { changes, undo } = changeTrip(
      trip,
      change,
      account.records(),
      today,
    );
    return save(changes, changes.length > 0 ? { message, undo } : {});
  };
}
