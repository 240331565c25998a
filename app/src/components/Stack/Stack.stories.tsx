import type { ReactElement } from 'react';

import { Badge, Stack } from '..';

export default { title: 'Stack' };

export function Spread(): ReactElement {
  return (
    <Stack row gap="sm" justify="space-between">
      <Badge label="First" />
      <Badge label="Last" />
    </Stack>
  );
}
