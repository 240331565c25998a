import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, Card, Row, TabScreen } from '../../../components';
import {
  useAccountState,
  useOfflineReason,
  useOnline,
  useRows,
} from '../../../hooks';
import { useDueReminders } from '../../reminders';
import { selectSyncState, SYNC_LOOKS } from '../../sync';
import { useExportEverything } from '../../transfer';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const lists = useRows('lists').length;
  const stickers = useRows('stickers').length;
  const due = useDueReminders().length;
  const sync = SYNC_LOOKS[useAccountState(selectSyncState)];

  return (
    <TabScreen title="More">
      <Card>
        <Row
          solidIcon
          icon="format-list-checks"
          hue="indigo"
          title="Lists & reports"
          value={lists || null}
          onPress={() => navigate('Lists')}
        />
        <Row
          solidIcon
          icon="bell"
          hue="red"
          title="Reminders"
          trailing={
            due > 0 && <Badge label={`${due} due`} tone="destructive" />
          }
          onPress={() => navigate('Reminders')}
        />
        <Row
          solidIcon
          icon="sticker-emoji"
          hue="amber"
          title="Stickers"
          value={stickers || null}
          onPress={() => navigate('StickerCollection')}
        />
      </Card>

      <Card label="Your data">
        <Row
          solidIcon
          icon="tray-arrow-down"
          hue="teal"
          title="Import"
          subtitle="Items from a spreadsheet"
          onPress={() => navigate('Import')}
        />
        <ExportRow />
        <Row
          solidIcon
          icon={sync.icon}
          hue={sync.hue}
          title="Sync"
          subtitle={sync.label}
          onPress={() => navigate('SyncStatus')}
        />
      </Card>

      <Card>
        <Row
          solidIcon
          icon="cog"
          hue="grey"
          title="Settings"
          onPress={() => navigate('Settings')}
        />
      </Card>
    </TabScreen>
  );
}

function ExportRow(): ReactElement {
  const online = useOnline();
  const offlineReason = useOfflineReason();
  const { exportEverything, exporting } = useExportEverything();
  return (
    <Row
      solidIcon
      icon="tray-arrow-up"
      hue="blue"
      title="Export"
      subtitle="Every record and photo, as a ZIP"
      chevron={false}
      aria-busy={exporting}
      disabled={!online || exporting}
      hint={
        exporting ? 'Preparing your export…' : online ? null : offlineReason
      }
      onPress={exportEverything}
    />
  );
}
