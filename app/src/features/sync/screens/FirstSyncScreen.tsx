import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  AppMark,
  Button,
  EmptyState,
  PlainScreen,
  ProgressBar,
  Stack,
} from '../../../components';
import { useAccount, useAccountState } from '../../../hooks';
import { selectUnsentWork } from '../../../store';
import { SignInAgain, useSignOut } from '../../auth';
import { selectObstacle } from '../syncState';

/** A bar with nothing in it looks stuck. */
const LEAST_PROGRESS = 0.06;

/** Stands in for the tabs until the phone holds a whole copy of the records. */
export function FirstSyncScreen(): ReactElement {
  const account = useAccount();
  const signOut = useSignOut();
  const obstacle = useAccountState(selectObstacle);
  const unsent = useAccountState(selectUnsentWork);
  const { pullProgress, sessionExpired } = useAccountState(
    state => state.status,
  );
  const kept = unsent && ` This phone still holds ${unsent} to send.`;

  return (
    <PlainScreen
      footer={<Button label="Sign out" variant="plain" onPress={signOut} />}
    >
      <Stack grow justify="center">
        <EmptyState
          picture={<AppMark size={84} />}
          title={
            obstacle ? 'Couldn’t fetch your things' : 'Fetching your things'
          }
          message={obstacle ? obstacle + kept : 'They’ll be here offline too.'}
        />
        <View style={styles.below}>
          {!obstacle && (
            <ProgressBar
              label="Fetching your things"
              value={Math.max(pullProgress ?? 0, LEAST_PROGRESS)}
            />
          )}
          {obstacle && !sessionExpired && (
            <Button label="Try again" onPress={account.syncNow} />
          )}
          {sessionExpired && <SignInAgain />}
        </View>
      </Stack>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  below: { width: 220, minHeight: 50, alignSelf: 'center' },
});
