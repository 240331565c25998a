import { FixEditScreen } from './screens/FixEditScreen';
import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { SyncBadge } from './components/SyncBadge';
export { useSyncNotices } from './hooks/useSyncNotices';
export { FirstSyncScreen } from './screens/FirstSyncScreen';
export { selectSyncState, SYNC_LOOKS } from './syncState';

export const syncRoutes = {
  pushed: { SyncStatus: () => SyncStatusScreen },
  modals: { FixEdit: () => FixEditScreen },
};
