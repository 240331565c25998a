import type { ReactElement } from 'react';

import { BarButton, IconButton, Stack, useToast } from '..';

import { Bar } from './Bar';

export default { title: 'Bar' };

export function Kinds(): ReactElement {
  const toast = useToast();
  const onPress = (): void => toast('Pressed');
  return (
    <Stack gap="md">
      <Bar
        title="Items"
        actions={<IconButton icon="plus" label="Add" onPress={onPress} />}
      />
      <Bar
        title="Desk lamp"
        exit={{ kind: 'back', label: 'Items', onPress }}
        actions={<BarButton label="Edit" onPress={onPress} />}
      />
      <Bar
        title="New outfit"
        exit={{ kind: 'close', label: 'Cancel', onPress }}
        actions={<BarButton strong label="Save" onPress={onPress} />}
      />
    </Stack>
  );
}
