import type { ReactElement } from 'react';

import {
  ActionTile,
  AddTile,
  Icon,
  PictureTile,
  Stack,
  StatTile,
  useToast,
} from '..';

export default { title: 'Tile' };

export function Kinds(): ReactElement {
  const toast = useToast();
  const onPress = (): void => toast('Pressed');
  return (
    <Stack gap="md">
      <Stack row gap="sm">
        <StatTile
          icon="sleep"
          hue="amber"
          label="Idle"
          value={9}
          onPress={onPress}
        />
        <ActionTile
          icon="check-circle-outline"
          label="Used today"
          onPress={onPress}
        />
      </Stack>
      <Stack row gap="sm">
        <PictureTile
          selected
          label="Cartoon"
          caption="Cartoon"
          width={110}
          onPress={onPress}
        >
          <Icon name="tshirt-crew" size={56} tone="accent" />
        </PictureTile>
        <AddTile
          label="Add a layer"
          caption="Layer"
          style={{ width: 110 }}
          onPress={onPress}
        />
      </Stack>
    </Stack>
  );
}
