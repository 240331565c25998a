import type { IconName } from '../../components';
import { selectOnline, type State } from '../../store';
import type { Hue } from '../../theme';

type SyncState =
  | 'expired'
  | 'outdated'
  | 'attention'
  | 'offline'
  | 'delayed'
  | 'syncing'
  | 'synced';

export const SYNC_LOOKS: Record<
  SyncState,
  { label: string; icon: IconName; hue: Hue }
> = {
  expired: { label: 'Sign in to sync', icon: 'cloud-lock-outline', hue: 'red' },
  outdated: { label: 'Update needed', icon: 'cloud-alert-outline', hue: 'red' },
  attention: {
    label: 'Needs attention',
    icon: 'cloud-alert-outline',
    hue: 'red',
  },
  offline: { label: 'Offline', icon: 'cloud-off-outline', hue: 'grey' },
  delayed: { label: 'Trying again', icon: 'cloud-clock-outline', hue: 'amber' },
  syncing: { label: 'Syncing', icon: 'cloud-sync-outline', hue: 'blue' },
  synced: { label: 'Up to date', icon: 'cloud-check-outline', hue: 'green' },
};

/** How many edits and photos the server refused, which only the owner can mend. */
export function selectRefusedCount({ records, photos }: State): number {
  return (
    records.queue.filter(({ failure }) => failure).length +
    Object.values(photos).filter(Boolean).length
  );
}

export function selectSyncState(state: State): SyncState {
  const { status, records, photos } = state;
  if (status.sessionExpired) return 'expired';
  if (status.recordsProblem?.kind === 'outdated') return 'outdated';
  if (status.storageFull || selectRefusedCount(state)) return 'attention';
  if (!selectOnline(state)) return 'offline';
  if (selectObstacle(state)) return 'delayed';
  const busy = records.queue.length || Object.keys(photos).length;
  return busy || status.syncedAt === null ? 'syncing' : 'synced';
}

/** Why nothing is getting through just now, in a sentence. */
export function selectObstacle({ status, photos }: State): string | null {
  if (status.sessionExpired) return 'Your session has ended.';
  if (!status.reachable) return 'Can’t reach the server.';
  const photosProblem = Object.keys(photos).length
    ? status.photosProblem
    : null;
  return (status.recordsProblem ?? photosProblem)?.message ?? null;
}
