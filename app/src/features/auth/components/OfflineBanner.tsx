import type { ReactElement } from 'react';

import { Banner } from '../../../components';

export function OfflineBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message="Connect to sign in"
    />
  );
}
