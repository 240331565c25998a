import type { Outline, Point } from '../../maths/points';
import type { Bitmap } from '../../raster/bitmap';
import type { Packed } from '../../raster/colour';
import type { Pin } from '../geometry/warp';

import type { Bump } from './relief';

/** A seam, a fold or a gleam. It shows only where it lies on its panel. */
export interface Mark<Ink = Packed> {
  outlines: readonly Outline[];
  /** Shade deepens whatever colour is beneath it. */
  ink: Ink | 'shade' | 'light';
  opacity: number;
  /** Centimetres over which its edge fades. */
  softness?: number;
}

/** One thing to paint, measured in centimetres on the figure. */
export interface Panel {
  outlines: readonly Outline[];
  holes?: readonly Outline[];
  texture: Bitmap;
  /** Where the texture's pixels go. A texture of one colour needs none. */
  pins?: readonly Pin[];
  /** The rounded body that the panel is part of, where that is more than itself. */
  form?: readonly Outline[];
  bumps?: readonly Bump[];
  marks?: readonly Mark[];
  /** How strongly the form is lit. At 0 the texture keeps only its own light. */
  roundness: number;
  /** How dark a shadow it casts on what it covers. */
  shadow: number;
  /** Makes the panel, or only its shadow, fade in from the top, where it joins something. */
  fadeIn?: 'panel' | 'shadow';
}

/** Panels that cast no shadow on each other, such as the two legs of trousers. */
export type Ply = readonly Panel[];

/** For what keeps the light that it was photographed in. */
export const UNSHADED = { roundness: 0, shadow: 0 };

/** From centimetres to pixels. */
export type Projection = (place: Point) => Point;
