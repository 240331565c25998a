import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useFormik } from 'formik';

import { addDays, type Day } from '@almirah/core/basics/dates';
import type { Forecast, Occasion } from '@almirah/core/schemas';
import {
  createTrip,
  emptied,
  looksFor,
  occasionsOf,
  type Trip,
  usualTitle,
} from '@almirah/core/wardrobe/trips';

import { useSave, useToday } from '../../../hooks';
import { useConditions } from '../../../shared/looks';

import { usePack, useSaveTrip } from './usePacking';

interface Values extends Forecast {
  title: string;
  date: Day;
  /** One for each day. */
  occasions: Occasion[];
}

const USUAL_DAYS = 7;

/** A new trip starts with `itemIds` on its list. */
export function useTripForm(
  trip: Trip | undefined,
  itemIds: string[] = [],
): ReturnType<typeof useFormik<Values>> {
  const navigation = useNavigation();
  const save = useSave();
  const saveTrip = useSaveTrip();
  const pack = usePack(trip);
  const today = useToday();
  const [atHome] = useConditions();

  return useFormik<Values>({
    initialValues: {
      title: trip?.title ?? '',
      date: trip?.date ?? addDays(today, 1),
      occasions: trip ? occasionsOf(trip) : Array(USUAL_DAYS).fill('casual'),
      ...(trip?.forecast ?? { weather: atHome.weather, rain: false }),
    },

    async onSubmit({ title: typed, date, occasions, ...forecast }) {
      const title = typed.trim() || usualTitle(date);
      const held = isEqual(forecast, trip?.forecast)
        ? trip?.looks
        : trip?.looks.map(emptied);
      const itinerary = { date, forecast, looks: looksFor(occasions, held) };
      if (trip) {
        const change = { ...itinerary, title, looks: pack(itinerary) };
        if (await saveTrip(trip, change, 'Trip changed')) navigation.goBack();
        return;
      }
      const looks = pack(itinerary, { taken: itemIds });
      const made = createTrip({ ...itinerary, looks }, title, itemIds);
      if (await save([made])) navigation.navigate('Trip', { id: made.id });
    },
  });
}
