import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { datesText, isTrip, lastDayOf } from '@almirah/core/wardrobe/trips';

import { Card, Row } from '../../../components';
import { useRows, useToday } from '../../../hooks';

/** The trips that are not over yet, soonest first. */
export function ComingTrips(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const trips = useRows('lists')
    .filter(isTrip)
    .filter(trip => lastDayOf(trip) >= today);
  if (trips.length === 0) return null;
  return (
    <Card>
      {sortBy(trips, ['date']).map(trip => (
        <Row
          key={trip.id}
          solidIcon
          icon="bag-suitcase"
          hue="teal"
          title={trip.title}
          value={datesText(trip)}
          onPress={() => navigation.navigate('Trip', { id: trip.id })}
        />
      ))}
    </Card>
  );
}
