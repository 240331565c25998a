import { TripFormScreen } from './screens/TripFormScreen';
import { TripLookScreen } from './screens/TripLookScreen';
import { TripScreen } from './screens/TripScreen';

export { ComingTrips } from './components/ComingTrips';

export const tripsRoutes = {
  pushed: { Trip: TripScreen, TripLook: TripLookScreen },
  modals: { TripForm: TripFormScreen },
};
