import type { ReactElement } from 'react';

import { PageDots, ProgressBar, Spinner, Stack } from '..';

export default { title: 'Progress' };

export function Kinds(): ReactElement {
  return (
    <Stack gap="xl">
      <ProgressBar label="Packed" value={0.4} />
      <Spinner label="Cutting out" />
      <PageDots count={5} index={1} />
    </Stack>
  );
}
