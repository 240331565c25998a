import type { ReactElement } from 'react';

import { AppMark, Stack } from '..';

export default { title: 'AppMark' };

export function Sizes(): ReactElement {
  return (
    <Stack row gap="lg" align="flex-end">
      <AppMark />
      <AppMark size={48} />
    </Stack>
  );
}
