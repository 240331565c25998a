import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_THEME } from '../../theme';

const { accent, onAccent } = LIGHT_THEME.colours;

export function AppMark({ size = 96 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={accent} />
      <Path
        d="M46.5 18H37a12 12 0 0 0-12 12v39a3 3 0 0 0 3 3h18.5zM49.5 18H59a12 12 0 0 1 12 12v39a3 3 0 0 1-3 3H49.5z"
        fill={onAccent}
      />
      <Path
        d="M33 72l-1.5 6.5M63 72l1.5 6.5"
        stroke={onAccent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M41 43v8M55 43v8"
        stroke={accent}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
