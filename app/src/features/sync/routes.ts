import { FixEditScreen } from './screens/FixEditScreen';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

export const syncRoutes = {
  pushed: { SyncStatus: SyncStatusScreen },
  modals: { FixEdit: FixEditScreen },
};
