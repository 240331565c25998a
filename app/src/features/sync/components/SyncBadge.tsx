import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon, Touchable } from '../../../components';
import { useAccountState } from '../../../hooks';
import { TOUCH } from '../../../theme';
import { selectSyncState, SYNC_LOOKS } from '../syncState';

/** The quiet status for a bar. It shows only when sync is not getting through. */
export function SyncBadge(): ReactElement | null {
  const navigation = useNavigation();
  const state = useAccountState(selectSyncState);
  if (state === 'synced' || state === 'syncing') return null;

  const { label, icon, hue } = SYNC_LOOKS[state];
  return (
    <Touchable
      label={`Sync: ${label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Icon
        name={icon}
        size={24}
        tone={hue === 'red' ? 'destructive' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
