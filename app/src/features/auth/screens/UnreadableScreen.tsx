import type { ReactElement } from 'react';

import { EmptyState, PlainScreen, Stack } from '../../../components';

interface Props {
  onRetry(): void;
  onSignIn(): void;
}

export function UnreadableScreen({ onRetry, onSignIn }: Props): ReactElement {
  return (
    <PlainScreen>
      <Stack grow justify="center">
        <EmptyState
          icon="cellphone-lock"
          title="Couldn’t open your things"
          message="This phone’s storage didn’t answer. Nothing has been changed or lost."
          action={{ label: 'Try again', onPress: onRetry }}
          secondaryAction={{ label: 'Sign in again', onPress: onSignIn }}
        />
      </Stack>
    </PlainScreen>
  );
}
