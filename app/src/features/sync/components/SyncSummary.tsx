import type { ReactElement } from 'react';

import {
  Button,
  Card,
  IconTile,
  ProgressBar,
  Stack,
  Text,
} from '../../../components';
import { useAccount, useAccountState, useRequest } from '../../../hooks';
import { selectUnsentWork, type State } from '../../../store';
import { SignInAgain } from '../../auth';
import {
  selectObstacle,
  selectRefusedCount,
  selectSyncState,
  SYNC_LOOKS,
} from '../syncState';

function selectExplanation(state: State): string {
  const unsent = selectUnsentWork(state);
  const obstacle = selectObstacle(state);
  if (state.status.storageFull)
    return 'This phone is out of space. Free some, so that your things stay available offline.';
  if (obstacle) {
    return unsent
      ? `${obstacle} This phone is keeping ${unsent} to send.`
      : `${obstacle} You can carry on: changes are kept and sent later.`;
  }
  if (selectRefusedCount(state))
    return 'The server refused what is listed below. Nothing is lost until you discard it.';
  return unsent
    ? `Sending ${unsent}.`
    : 'Everything on this phone is also on the server.';
}

export function SyncSummary(): ReactElement {
  const { syncNow } = useAccount();
  const state = useAccountState(selectSyncState);
  const explanation = useAccountState(selectExplanation);
  const { pullProgress, reachable } = useAccountState(({ status }) => status);
  const request = useRequest(syncNow);
  const { label, icon, hue } = SYNC_LOOKS[state];

  return (
    <Card padded>
      <Stack gap="lg">
        <Stack row gap="md" align="center" role="status">
          <IconTile icon={icon} hue={hue} size={52} />
          <Stack grow>
            <Text heading variant="title">
              {label}
            </Text>
            <Text variant="callout" tone="secondary">
              {explanation}
            </Text>
          </Stack>
        </Stack>
        {pullProgress !== null && (
          <ProgressBar label="Fetching changes" value={pullProgress} />
        )}
        {state === 'expired' && <SignInAgain />}
        {state !== 'expired' && reachable && (
          <Button
            variant="tinted"
            label="Sync now"
            busy={request.busy}
            onPress={request.run}
          />
        )}
      </Stack>
    </Card>
  );
}
