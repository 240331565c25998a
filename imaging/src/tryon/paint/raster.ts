import { clamp, type Range } from '../../maths/numbers';
import { type Box, boxOf, type Outline, type Size } from '../../maths/points';
import { blur } from '../../raster/blur';
import { coverageOf, fillOutlines } from '../../raster/coverage';
import {
  createField,
  type Field,
  type Run,
  WholeBox,
} from '../../raster/field';
import type { Scratch } from '../../raster/scratch';
import { type Pin, warpThrough } from '../geometry/warp';

import type { Mark, Panel, Projection } from './panel';
import { type Bump, lightOn } from './relief';
import { PIXELS_PER_CM } from './stage';

/** The picture, and which of its pixels the panels in front have covered. */
interface View {
  size: Size;
  hidden: Uint8Array;
  scratch: Scratch<Float32Array>;
}

/** A panel worked out over the picture's pixels. */
export interface Raster {
  panel: Panel;
  coverage: Field;
  /** The stretches of it that nothing in front hides. */
  runs: Run[];
  /** Whether it hides all that it wholly covers. */
  isOpaque: boolean;
  shadow: Field | null;
  light: Field;
  /** The texture's x and y at each place. */
  across: Field;
  down: Field;
  /** Each with the stretches of the panel's box that it may touch. */
  marks: { mark: Mark; cover: Field; runs: Run[] }[];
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
  return new WholeBox({ left, top, width: right - left, height: bottom - top });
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

/** The parts of the runs, once they are moved by `dx` and `dy`, that lie in a box. */
function clipped(runs: Run[], box: Box, dx = 0, dy = 0): Run[] {
  const inside: Run[] = [];
  for (const run of runs) {
    const y = run.y + dy;
    const from = Math.max(run.from + dx, box.left);
    const to = Math.min(run.to + dx, box.left + box.width);
    if (from < to && y >= box.top && y < box.top + box.height)
      inside.push({ y, from, to });
  }
  return inside;
}

/** The cover of each pixel, and the stretches of the picture that have any. */
function sharply(
  view: View,
  outlines: readonly Outline[],
  holes?: readonly Outline[],
): { cover: Field; runs: Run[] } {
  const box = pixelsAround(outlines, 1, view.size);
  const cover = createField(box, 1, view.scratch);
  const runs = fillOutlines(cover, outlines, holes);
  return { cover, runs: clipped(runs, box, box.left, box.top) };
}

/** What shows of a coverage. If it is opaque, it then hides what is behind it. */
function unhidden(
  { data, width, box }: Field,
  runs: Run[],
  view: View,
  isOpaque: boolean,
): Run[] {
  const { hidden } = view;
  const shown: Run[] = [];
  for (const run of runs) {
    const { y, to } = run;
    const row = (y - box.top) * width - box.left;
    const start = y * view.size.width;
    for (let x = run.from; x < to; x++) {
      const from = x;
      for (; x < to && hidden[start + x] === 0; x++) {
        if (isOpaque && data[row + x] === 1) hidden[start + x] = 1;
      }
      if (x > from) shown.push({ y, from, to: x });
    }
  }
  return shown;
}

/** Null when none of it shows. Panels must come from the front backwards. */
export function rasterise(
  panel: Panel,
  project: Projection,
  view: View,
): Raster | null {
  const picture = view.size;
  const toPixels = (outlines: readonly Outline[] = []): Outline[] =>
    outlines.map(outline => outline.map(project));
  const [outlines, holes] = [toPixels(panel.outlines), toPixels(panel.holes)];
  const { cover: coverage, runs: all } = sharply(view, outlines, holes);
  // Only what is unshaded is a cut-out with clear parts.
  const isOpaque = panel.roundness > 0 && panel.fadeIn !== 'panel';
  const runs = unhidden(coverage, all, view, isOpaque);
  if (runs.length === 0) return null;
  const { box } = coverage;
  const form = [...outlines, ...toPixels(panel.form)];
  const bumps = (panel.bumps ?? []).map(({ centre, spread, height }): Bump => ({
    centre: project(centre),
    spread: [spread[0] * PIXELS_PER_CM, spread[1] * PIXELS_PER_CM],
    height: height * PIXELS_PER_CM,
  }));
  const laidOn = (mark: Mark): Raster['marks'][number] => {
    const shapes = toPixels(mark.outlines);
    if (!mark.softness) {
      const sharp = sharply(view, shapes);
      return { mark, cover: sharp.cover, runs: clipped(sharp.runs, box) };
    }
    const cell = Math.ceil((mark.softness * PIXELS_PER_CM) / BLUR_REACH);
    const cover = softened(picture, cell, shapes);
    return { mark, cover, runs: clipped(runs, cover.box) };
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
    isOpaque,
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
    marks: (panel.marks ?? []).map(laidOn),
  };
}
