import type { ReactElement } from 'react';

import { Icon, IconTile, Stack } from '..';

export default { title: 'Icon' };

export function GlyphsAndTiles(): ReactElement {
  return (
    <Stack row gap="md" align="center">
      <Icon name="hanger" tone="accent" />
      <IconTile icon="sofa" hue="brown" />
      <IconTile solid icon="bell" hue="red" />
    </Stack>
  );
}
