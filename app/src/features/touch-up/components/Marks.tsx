import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { CutoutBox, Stroke } from '@almirah/core/schemas';

import { useTheme } from '../../../theme';
import type { Viewport } from '../viewport';

import { Layer, StrokePath } from './Layer';

/** The box, and the stroke under the finger. */
export function Marks({
  viewport,
  box,
  stroke,
}: {
  viewport: Viewport;
  box?: CutoutBox;
  stroke?: Stroke;
}): ReactElement {
  const { colours } = useTheme();
  const { photo, scale } = viewport;
  return (
    <Layer viewport={viewport}>
      {box && (
        <Rect
          x={box.x * photo.width}
          y={box.y * photo.height}
          width={box.width * photo.width}
          height={box.height * photo.height}
          rx={4 / scale}
          fill="none"
          stroke={colours.accent}
          strokeWidth={2 / scale}
          strokeDasharray={[7 / scale, 5 / scale]}
        />
      )}
      {stroke && (
        <StrokePath
          stroke={stroke}
          photo={photo}
          colour={
            stroke.brush === 'keep' ? colours.positive : colours.destructive
          }
          opacity={0.55}
        />
      )}
    </Layer>
  );
}
