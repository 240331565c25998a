import type { Bitmap } from '../../raster/bitmap';
import { clamp, ramp } from '../../raster/numbers';
import { type Box, boxOf, type Outline, type Point } from '../geometry/points';
import { type Pin, warpThrough } from '../geometry/warp';

import { coverageOf } from './coverage';
import { Field } from './field';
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
  /** The level above which it casts none, being sewn to what lies there. */
  shadowFrom?: number;
}

/** From centimetres to pixels. */
type Projection = (place: Point) => Point;

interface Raster {
  panel: Panel;
  coverage: Field;
  light: Field;
  warp: [across: Field, down: Field];
}

/** Pixels around a panel for its shadow to fall on. */
const MARGIN = 20;
const SHADOW_CELL = 4;
const SHADOW_DROP = 4;
const SHADOW_FADE = 40;
/** The warp is smooth, so it is worked out this sparsely and interpolated. */
const WARP_CELL = 6;
/** Light is added as well as multiplied, or black cloth would show no form. */
const SHEEN = 70;

/** A transparent picture that panels are painted on, back to front. */
export class Canvas {
  /** RGBA, premultiplied. */
  readonly pixels = new Uint8ClampedArray(PICTURE.width * PICTURE.height * 4);

  /** Paints the panels of one garment, which cast no shadow on each other. */
  paint(panels: readonly Panel[], project: Projection): void {
    const projected = panels.map(panel => rasterise(panel, project));
    for (const raster of projected) {
      if (raster.panel.shadow > 0)
        this.darken(
          raster,
          project([0, raster.panel.shadowFrom ?? -SHADOW_FADE])[1],
        );
    }
    for (const raster of projected) this.cover(raster);
  }

  private darken({ panel, coverage }: Raster, from: number): void {
    const { pixels } = this;
    const { left, top, width, height } = coverage.box;
    const shadow = coverage.coarsened(SHADOW_CELL).blur(2);
    const line = new Float32Array(width);
    for (let y = SHADOW_DROP; y < height; y++) {
      const strength = panel.shadow * ramp(top + y, from, from + SHADOW_FADE);
      shadow.readLine(y - SHADOW_DROP, line);
      for (
        let x = 0, at = ((top + y) * PICTURE.width + left) * 4;
        x < width;
        x++, at += 4
      ) {
        if (line[x] === 0 || coverage.values[y * coverage.columns + x] === 1)
          continue;
        const kept = 1 - strength * line[x]!;
        for (let channel = 0; channel < 3; channel++)
          pixels[at + channel]! *= kept;
      }
    }
  }

  private cover({
    panel: { texture, roundness },
    coverage,
    light,
    warp: [across, down],
  }: Raster): void {
    const { pixels } = this;
    const { left, top, width, height } = coverage.box;
    const [us, vs, lights] = [
      new Float32Array(width),
      new Float32Array(width),
      new Float32Array(width),
    ];
    const colour = new Float32Array(4);
    for (let y = 0; y < height; y++) {
      across.readLine(y, us);
      down.readLine(y, vs);
      light.readLine(y, lights);
      for (
        let x = 0, at = ((top + y) * PICTURE.width + left) * 4;
        x < width;
        x++, at += 4
      ) {
        const covered = coverage.values[y * coverage.columns + x]!;
        if (covered === 0) continue;
        sample(texture, us[x]!, vs[x]!, colour);
        const alpha = (covered * colour[3]!) / 255;
        const lit = lights[x]! * roundness;
        const sheen = lit > 0 ? lit * SHEEN : 0;
        for (let channel = 0; channel < 3; channel++) {
          const value = Math.min(255, colour[channel]! * (1 + lit) + sheen);
          pixels[at + channel]! += (value - pixels[at + channel]!) * alpha;
        }
        pixels[at + 3]! += (255 - pixels[at + 3]!) * alpha;
      }
    }
  }
}

function rasterise(panel: Panel, project: Projection): Raster {
  const toPixels = (outlines: readonly Outline[] = []): Outline[] =>
    outlines.map(outline => outline.map(project));
  const outlines = toPixels(panel.outlines);
  const form = [...outlines, ...toPixels(panel.form)];
  const box = boxAround(form.flat());
  const bumps = (panel.bumps ?? []).map(({ centre, spread, height }): Bump => ({
    centre: project(centre),
    spread: [spread[0] * PIXELS_PER_CM, spread[1] * PIXELS_PER_CM],
    height: height * PIXELS_PER_CM,
  }));
  return {
    panel,
    coverage: coverageOf(box, outlines, toPixels(panel.holes)),
    light:
      panel.roundness > 0
        ? lightOn(coverageOf(box, form), bumps)
        : new Field(box, WARP_CELL),
    warp: warpFields(
      box,
      (panel.pins ?? []).map(pin => ({ ...pin, place: project(pin.place) })),
    ),
  };
}

function boxAround(points: Outline): Box {
  const box = boxOf(points);
  const left = clamp(Math.floor(box.left) - MARGIN, 0, PICTURE.width);
  const top = clamp(Math.floor(box.top) - MARGIN, 0, PICTURE.height);
  return {
    left,
    top,
    width:
      clamp(Math.ceil(box.left + box.width) + MARGIN, left, PICTURE.width) -
      left,
    height:
      clamp(Math.ceil(box.top + box.height) + MARGIN, top, PICTURE.height) -
      top,
  };
}

/** The texture's x and y at each place in the box. */
function warpFields(box: Box, pins: readonly Pin[]): [Field, Field] {
  const [across, down] = [new Field(box, WARP_CELL), new Field(box, WARP_CELL)];
  if (pins.length === 0) return [across, down];
  const warp = warpThrough(pins);
  for (let at = 0; at < across.values.length; at++) {
    [across.values[at], down.values[at]] = warp([
      box.left + ((at % across.columns) + 0.5) * WARP_CELL,
      box.top + (Math.floor(at / across.columns) + 0.5) * WARP_CELL,
    ]);
  }
  return [across, down];
}

/** Reads between pixels into `colour`, repeating the texture's border beyond it. */
export function sample(
  { data, width, height }: Bitmap,
  atX: number,
  atY: number,
  colour: Float32Array,
): void {
  const x = clamp(atX - 0.5, 0, width - 1);
  const y = clamp(atY - 0.5, 0, height - 1);
  const across = x - (x | 0);
  const down = y - (y | 0);
  const right = across > 0 ? 4 : 0;
  const below = down > 0 ? width * 4 : 0;
  for (
    let channel = 0, at = ((y | 0) * width + (x | 0)) * 4;
    channel < 4;
    channel++, at++
  ) {
    const upper = data[at]! + (data[at + right]! - data[at]!) * across;
    const lower =
      data[at + below]! +
      (data[at + below + right]! - data[at + below]!) * across;
    colour[channel] = upper + (lower - upper) * down;
  }
}
