import { memo, type ReactElement, useId } from 'react';
import { SvgXml } from 'react-native-svg';

import type { Clothing } from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';

type Props = Partial<Pick<Clothing, 'type' | 'colour' | 'pattern'>> & {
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
