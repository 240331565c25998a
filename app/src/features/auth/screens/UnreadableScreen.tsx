import type { ReactElement } from 'react';

import { EmptyState, PlainScreen, Stack } from '../../../components';

export function UnreadableScreen({
  onRetry,
}: {
  onRetry(): unknown;
}): ReactElement {
  return (
    <PlainScreen>
      <Stack grow justify="center">
        <EmptyState
          icon="cellphone-lock"
          title="Couldn’t open your things"
          message="This phone’s storage didn’t answer. Nothing has been changed or lost."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </Stack>
    </PlainScreen>
  );
}
