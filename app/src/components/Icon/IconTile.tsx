import type { ReactElement } from 'react';

import { type Hue, HUES, useTheme } from '../../theme';
import { Stack } from '../Stack/Stack';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  hue?: Hue;
  solid?: boolean;
  size?: number;
}

/** The alpha of a faint tile, as the last byte of a hex colour. */
const FAINT = '26';

export function IconTile({
  icon,
  hue = 'indigo',
  solid,
  size = 30,
}: Props): ReactElement {
  const { colours } = useTheme();
  const ink = hue === 'indigo' ? colours.accent : HUES[hue];
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.26,
        backgroundColor: solid ? HUES[hue] : ink + FAINT,
      }}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.64)}
        colour={solid ? colours.onHue : ink}
      />
    </Stack>
  );
}
