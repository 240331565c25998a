import { clamp, type Range } from '../../maths/numbers';
import {
  type Box,
  boxOf,
  moved,
  type Outline,
  type Point,
} from '../../maths/points';
import type { Bitmap } from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import { type Pin, warpThrough } from '../geometry/warp';

import { coverageOf } from './coverage';
import { createField, type Field } from './field';
import { type Bump, lightOn } from './relief';
import { PICTURE, PIXELS_PER_CM } from './stage';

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
  /** How strongly the form is lit. At 0 the texture keeps only its own light. */
  roundness: number;
  /** How dark a shadow it casts on what it covers. */
  shadow: number;
  /** Makes the panel, or only its shadow, fade in from the top, where it joins something. */
  fadeIn?: 'panel' | 'shadow';
}

/** For what keeps the light that it was photographed in. */
export const UNSHADED = { roundness: 0, shadow: 0 };

/** From centimetres to pixels. */
export type Projection = (place: Point) => Point;

/** A panel worked out over the picture's pixels. */
export interface Raster {
  panel: Panel;
  coverage: Field;
  shadow: Field | null;
  light: Field;
  /** The texture's x and y at each place. */
  across: Field;
  down: Field;
}

/** Pixels around a panel for its shadow to fall on. */
const SHADOW_MARGIN = 18;
const SHADOW_CELL = 4;
const SHADOW_DROP = 4;
/** The warp is smooth, so it is worked out this sparsely and interpolated. */
const WARP_CELL = 8;

export function rasterise(panel: Panel, project: Projection): Raster {
  const toPixels = (outlines: readonly Outline[] = []): Outline[] =>
    outlines.map(outline => outline.map(project));
  const [outlines, holes] = [toPixels(panel.outlines), toPixels(panel.holes)];
  const form = [...outlines, ...toPixels(panel.form)];
  const box = pixelsAround(outlines, 1);
  const bumps = (panel.bumps ?? []).map(({ centre, spread, height }): Bump => ({
    centre: project(centre),
    spread: [spread[0] * PIXELS_PER_CM, spread[1] * PIXELS_PER_CM],
    height: height * PIXELS_PER_CM,
  }));
  return {
    panel,
    coverage: coverageOf(box, 1, outlines, holes),
    shadow: panel.shadow > 0 ? shadowOf(outlines, holes) : null,
    light:
      panel.roundness > 0
        ? lightOn(pixelsAround(form, 8), form, bumps)
        : createField(box, WARP_CELL),
    ...warpOver(
      box,
      (panel.pins ?? []).map(pin => ({ ...pin, place: project(pin.place) })),
    ),
  };
}

function pixelsAround(outlines: readonly Outline[], margin: number): Box {
  const box = boxOf(outlines.flat());
  const span = (from: number, size: number, side: number): Range => {
    const start = clamp(Math.floor(from) - margin, 0, side);
    return [start, clamp(Math.ceil(from + size) + margin, start, side)];
  };
  const [left, right] = span(box.left, box.width, PICTURE.width);
  const [top, bottom] = span(box.top, box.height, PICTURE.height);
  // With its keys in another order than fractional boxes have, V8 keeps these as integers.
  return {
    width: (right - left) | 0,
    height: (bottom - top) | 0,
    left: left | 0,
    top: top | 0,
  };
}

function shadowOf(
  outlines: readonly Outline[],
  holes: readonly Outline[],
): Field {
  const dropped = (outline: Outline): Outline =>
    outline.map(point => moved(point, [0, SHADOW_DROP]));
  const hard = coverageOf(
    pixelsAround(outlines, SHADOW_MARGIN),
    SHADOW_CELL,
    outlines.map(dropped),
    holes.map(dropped),
  );
  return { ...hard, ...blur(hard, 1) };
}

function warpOver(
  box: Box,
  pins: readonly Pin[],
): Pick<Raster, 'across' | 'down'> {
  const across = createField(box, WARP_CELL);
  const down = createField(box, WARP_CELL);
  const warp = pins.length > 0 && warpThrough(pins);
  for (let at = 0; warp && at < across.data.length; at++) {
    const point = warp([
      box.left + ((at % across.width) + 0.5) * WARP_CELL,
      box.top + (Math.floor(at / across.width) + 0.5) * WARP_CELL,
    ]);
    across.data[at] = point[0];
    down.data[at] = point[1];
  }
  return { across, down };
}
