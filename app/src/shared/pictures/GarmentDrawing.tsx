import {
  createElement,
  type ElementType,
  memo,
  type ReactElement,
  useId,
} from 'react';
import Svg, {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Pattern,
  RadialGradient,
  Stop,
  Use,
} from 'react-native-svg';

import {
  type Drawn,
  garmentSvg,
  type SvgNode,
} from '@almirah/core/wardrobe/drawing';

type Props = Drawn & {
  /** Without a side the drawing fills its parent. */
  side?: number;
  /** Whether it is shown as a thumbnail. */
  small?: boolean;
};

/** Up to this many points, a thumbnail looks sharp. */
export const LARGEST_THUMB = 56;

const ELEMENTS: Record<SvgNode['tag'], ElementType> = {
  svg: Svg,
  defs: Defs,
  g: G,
  use: Use,
  path: Path,
  ellipse: Ellipse,
  pattern: Pattern,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
};

function draw(
  { tag, attributes, children }: SvgNode,
  key: number,
): ReactElement {
  return createElement(
    ELEMENTS[tag],
    { key, ...attributes },
    ...children.map(draw),
  );
}

export const GarmentDrawing = memo(function GarmentDrawing({
  side,
  small = side !== undefined && side <= LARGEST_THUMB,
  ...garment
}: Props): ReactElement {
  const { attributes, children } = garmentSvg(garment, {
    scope: useId(),
    small,
  });
  return (
    <Svg
      {...attributes}
      width={side ?? '100%'}
      height={side ?? '100%'}
      aria-hidden
    >
      {children.map(draw)}
    </Svg>
  );
});
