export { SyncBadge } from './components/SyncBadge';
export { useUpkeep } from './hooks/useUpkeep';
export { FirstSyncScreen } from './screens/FirstSyncScreen';
export { selectSyncState, SYNC_LOOKS } from './syncState';
