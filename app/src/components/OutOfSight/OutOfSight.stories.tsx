import type { ReactElement } from 'react';

import { Banner, OutOfSight } from '..';

export default { title: 'OutOfSight' };

export function Deferred(): ReactElement {
  return (
    <OutOfSight>
      <Banner message="Drawn just after the first frame." />
    </OutOfSight>
  );
}
