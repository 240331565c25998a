import type { ReactElement } from 'react';

import { Stack, useToast } from '..';

import { Toast } from './Toast';

export default { title: 'Toast' };

export function WithUndo(): ReactElement {
  const toast = useToast();

  return (
    <Stack gap="md">
      <Toast message="Outfit saved" />
      <Toast
        message="Inkjet printer archived"
        action={{ label: 'Undo', onPress: () => toast('Undone') }}
      />
    </Stack>
  );
}
