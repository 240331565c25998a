import { TripFormScreen } from './screens/TripFormScreen';
import { TripLookScreen } from './screens/TripLookScreen';
import { TripScreen } from './screens/TripScreen';

export { TripsTile, useNewTripAction } from './components/TripsTile';

export const tripsRoutes = {
  pushed: { Trip: () => TripScreen, TripLook: () => TripLookScreen },
  modals: { TripForm: () => TripFormScreen },
};
