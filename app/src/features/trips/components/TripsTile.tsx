import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { isTrip, lastDayOf } from '@almirah/core/wardrobe/trips';

import { type Action, ActionTile, Menu, Stack } from '../../../components';
import { useRows, useToday } from '../../../hooks';

export function useNewTripAction(): Action {
  const navigation = useNavigation();
  return {
    label: 'Pack for a trip',
    icon: 'bag-suitcase-outline',
    onPress: () => navigation.navigate('TripForm', {}),
  };
}

/** Starts a trip, or leads to those that are not over yet. */
export function TripsTile(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const start = useNewTripAction();
  const trips = useRows('lists')
    .filter(isTrip)
    .filter(trip => lastDayOf(trip) >= today);
  if (trips.length === 0) return <ActionTile {...start} />;

  const coming = sortBy(trips, ['date']).map(({ id, title }) => ({
    label: title,
    icon: start.icon,
    onPress: () => navigation.navigate('Trip', { id }),
  }));
  return (
    <Stack grow>
      <Menu actions={[...coming, { ...start, icon: 'plus' }]}>
        {open => (
          <ActionTile label="Your trips" icon="bag-suitcase" onPress={open} />
        )}
      </Menu>
    </Stack>
  );
}
