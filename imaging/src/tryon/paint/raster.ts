import { clamp, type Range } from '../../maths/numbers';
import { type Box, boxOf, type Outline, type Size } from '../../maths/points';
import { blur } from '../../raster/blur';
import { coverageOf } from '../../raster/coverage';
import { createField, type Field } from '../../raster/field';
import { type Pin, warpThrough } from '../geometry/warp';

import type { Mark, Panel, Projection } from './panel';
import { type Bump, lightOn } from './relief';
import { PIXELS_PER_CM } from './stage';

interface Run {
  y: number;
  from: number;
  to: number;
}

/** The picture, and which of its pixels the panels in front have covered. */
interface View extends Size {
  hidden: Uint8Array;
}

/** A panel worked out over the picture's pixels. */
export interface Raster {
  panel: Panel;
  coverage: Field;
  /** The stretches of it that nothing in front hides. */
  runs: Run[];
  shadow: Field | null;
  light: Field;
  /** The texture's x and y at each place. */
  across: Field;
  down: Field;
  marks: { mark: Mark; cover: Field }[];
}

/** In pixels. A shadow's softness grows with its panel, from a strap's to a coat's. */
const SHADOW = { sharpest: 2, softest: 4, perSide: 1 / 40 };
/** A blurred shape reaches this many cells past its outline. */
const BLUR_REACH = 4;
/** The warp is smooth, so it is worked out this sparsely and interpolated. */
const WARP_CELL = 18;
/** Pixels left round a form, for its light to be carried past its edge. */
const FORM_MARGIN = 8;

function pixelsAround(
  outlines: readonly Outline[],
  margin: number,
  picture: Size,
): Box {
  const box = boxOf(([] as Outline).concat(...outlines));
  const span = (from: number, size: number, side: number): Range => {
    const start = clamp(Math.floor(from - margin), 0, side);
    return [start, clamp(Math.ceil(from + size + margin), start, side)];
  };
  const [left, right] = span(box.left, box.width, picture.width);
  const [top, bottom] = span(box.top, box.height, picture.height);
  // With its keys in another order than fractional boxes have, V8 keeps these as integers.
  return {
    width: (right - left) | 0,
    height: (bottom - top) | 0,
    left: left | 0,
    top: top | 0,
  };
}

function softened(
  picture: Size,
  cell: number,
  outlines: readonly Outline[],
  holes?: readonly Outline[],
): Field {
  const box = pixelsAround(outlines, BLUR_REACH * cell, picture);
  const field = coverageOf(box, cell, outlines, holes);
  field.data = blur(field, 1).data;
  return field;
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

/** What shows of a coverage. If it is opaque, it then hides what is behind it. */
function runsOf(
  { data, width, box }: Field,
  view: View,
  opaque: boolean,
): Run[] {
  const { hidden } = view;
  const right = box.left + box.width;
  const runs: Run[] = [];
  for (let y = box.top; y < box.top + box.height; y++) {
    const row = (y - box.top) * width - box.left;
    const start = y * view.width;
    for (let x = box.left; x < right; x++) {
      const from = x;
      for (; x < right && data[row + x]! > 0 && hidden[start + x] === 0; x++) {
        if (opaque && data[row + x] === 1) hidden[start + x] = 1;
      }
      if (x > from) runs.push({ y, from, to: x });
    }
  }
  return runs;
}

/** Null when none of it shows. Panels must come from the front backwards. */
export function rasterise(
  panel: Panel,
  project: Projection,
  picture: View,
): Raster | null {
  const toPixels = (outlines: readonly Outline[] = []): Outline[] =>
    outlines.map(outline => outline.map(project));
  const [outlines, holes] = [toPixels(panel.outlines), toPixels(panel.holes)];
  const form = [...outlines, ...toPixels(panel.form)];
  const box = pixelsAround(outlines, 1, picture);
  const coverage = coverageOf(box, 1, outlines, holes);
  // Only what is unshaded is a cut-out with clear parts.
  const runs = runsOf(
    coverage,
    picture,
    panel.roundness > 0 && panel.fadeIn !== 'panel',
  );
  if (runs.length === 0) return null;
  const bumps = (panel.bumps ?? []).map(({ centre, spread, height }): Bump => ({
    centre: project(centre),
    spread: [spread[0] * PIXELS_PER_CM, spread[1] * PIXELS_PER_CM],
    height: height * PIXELS_PER_CM,
  }));
  const coverOf = (mark: Mark): Field => {
    const shapes = toPixels(mark.outlines);
    return mark.softness
      ? softened(
          picture,
          Math.ceil((mark.softness * PIXELS_PER_CM) / BLUR_REACH),
          shapes,
        )
      : coverageOf(pixelsAround(shapes, 1, picture), 1, shapes);
  };
  const shadowCell = clamp(
    Math.round(Math.sqrt(box.width * box.height) * SHADOW.perSide),
    SHADOW.sharpest,
    SHADOW.softest,
  );
  return {
    panel,
    coverage,
    runs,
    shadow:
      panel.shadow > 0 ? softened(picture, shadowCell, outlines, holes) : null,
    light:
      panel.roundness > 0
        ? lightOn(pixelsAround(form, FORM_MARGIN, picture), form, bumps)
        : createField(box, WARP_CELL),
    ...warpOver(
      pixelsAround(outlines, WARP_CELL / 2, picture),
      (panel.pins ?? []).map(pin => ({ ...pin, place: project(pin.place) })),
    ),
    marks: (panel.marks ?? []).map(mark => ({ mark, cover: coverOf(mark) })),
  };
}
