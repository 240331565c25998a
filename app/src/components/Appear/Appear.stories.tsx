import type { ReactElement } from 'react';

import { Appear, Banner } from '..';

export default { title: 'Appear' };

export function Rising(): ReactElement {
  return (
    <Appear rise={24}>
      <Banner message="Fades in as it mounts." />
    </Appear>
  );
}
