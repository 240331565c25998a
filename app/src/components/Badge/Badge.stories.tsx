import type { ReactElement } from 'react';

import { Badge, Stack } from '..';

export default { title: 'Badge' };

export function Tones(): ReactElement {
  return (
    <Stack gap="sm">
      <Badge label="Book value" icon="information-outline" />
      <Badge label="Stored" tone="neutral" />
      <Badge label="Idle" tone="warning" />
      <Badge label="Packed" tone="positive" />
      <Badge label="Overdue" tone="destructive" />
      <Badge label="Laundry" icon="washing-machine" tone="overlay" />
    </Stack>
  );
}
