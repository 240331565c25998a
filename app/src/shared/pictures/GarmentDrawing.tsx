import { memo, type ReactElement, useId } from 'react';
import { SvgXml } from 'react-native-svg';

import { drawGarment, type Drawn } from '@almirah/core/wardrobe/drawing';

type Props = Drawn & {
  /** Without a side the drawing fills its parent. */
  side?: number;
};

export const GarmentDrawing = memo(function GarmentDrawing({
  side,
  ...garment
}: Props): ReactElement {
  const xml = drawGarment(garment, useId());
  return (
    <SvgXml
      xml={xml}
      width={side ?? '100%'}
      height={side ?? '100%'}
      aria-hidden
    />
  );
});
