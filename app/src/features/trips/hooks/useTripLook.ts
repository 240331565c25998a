import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { samePieces } from '@almirah/core/records';
import {
  type Occasion,
  OCCASIONS,
  type Outfit,
  type TripLook,
} from '@almirah/core/schemas';
import { blankLook, emptied, type Trip } from '@almirah/core/wardrobe/trips';

import { useToast } from '../../../components';

import { usePack, useSaveTrip } from './usePacking';

interface LookChanges {
  another(): unknown;
  setOccasion(occasion: Occasion): unknown;
  swap(itemId: string, forId: string): unknown;
  swapFor(outfit: Outfit): unknown;
  /** These two give its day a second look. */
  add(outfit: Outfit): unknown;
  addEvening(): unknown;
  remove(): unknown;
}

export function useTripLook(trip: Trip, look: TripLook): LookChanges {
  const navigation = useNavigation();
  const pack = usePack(trip);
  const saveTrip = useSaveTrip();
  const toast = useToast();
  const [passedOver, setPassedOver] = useState<string[][]>([]);

  const replacing = (next: TripLook): TripLook[] =>
    trip.looks.map(it => (it.id === look.id ? next : it));
  const store = (
    looks: TripLook[],
    message = 'Look changed',
  ): Promise<boolean> =>
    saveTrip(trip, { looks: pack({ ...trip, looks }) }, message);
  const wearing = (
    base: TripLook,
    { itemIds, occasion }: Outfit,
  ): TripLook => ({
    ...base,
    itemIds,
    occasion: OCCASIONS.find(it => it === occasion) ?? base.occasion,
  });

  async function add(added: TripLook): Promise<void> {
    if (await store([...trip.looks, added], 'Look added')) navigation.goBack();
  }

  return {
    another() {
      const refused = [...passedOver, look.itemIds];
      const looks = pack(
        { ...trip, looks: replacing(emptied(look)) },
        { refused },
      );
      const { itemIds } = looks.find(it => it.id === look.id)!;
      const isOther = itemIds.length > 0 && !samePieces(itemIds, look.itemIds);
      setPassedOver(isOther ? refused : []);
      return isOther
        ? store(looks)
        : toast('Your closet has no other look for this day');
    },
    setOccasion: occasion =>
      occasion !== look.occasion &&
      store(replacing({ ...emptied(look), occasion })),
    swap(itemId, forId) {
      const itemIds = look.itemIds.map(id => (id === itemId ? forId : id));
      return store(replacing({ ...look, itemIds }));
    },
    swapFor: outfit => store(replacing(wearing(look, outfit))),
    add: outfit =>
      add(wearing(blankLook(look.dayIndex, look.occasion), outfit)),
    addEvening: () => add(blankLook(look.dayIndex, 'party')),
    remove() {
      navigation.goBack();
      return store(
        trip.looks.filter(it => it !== look),
        'Look removed',
      );
    },
  };
}
