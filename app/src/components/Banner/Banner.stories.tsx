import type { ReactElement } from 'react';

import { Banner, Stack, useToast } from '..';

export default { title: 'Banner' };

export function Tones(): ReactElement {
  const toast = useToast();

  return (
    <Stack gap="md">
      <Banner
        title="12 photos saved"
        message="The details fill in when you’re back online."
      />
      <Banner tone="warning" icon="wifi-off" message="Connect to sign in" />
      <Banner
        tone="error"
        message="One edit was refused."
        action={{ label: 'Review', onPress: () => toast('Pressed') }}
      />
    </Stack>
  );
}
