import { ramp } from '../../maths/numbers';
import type { Size } from '../../maths/points';
import { mixed, OPAQUE, shaded, WHITE } from '../../raster/colour';
import { type Field, readRow } from '../../raster/field';
import { colourAt, type Pixels, pixelsOf } from '../../raster/sampler';

import type { Mark, Panel, Ply, Projection } from './panel';
import { type Raster, rasterise } from './raster';

/** How much of the lamp's light is added as white, or black cloth would show no form. */
const SHEEN = 0.7;
/** Pixels below a panel's top between which it, or its shadow, fades in. */
const FADES = { panel: [0, 40], shadow: [70, 130] } as const;

/**
 * A transparent picture that panels are painted on. Its sums are in whole
 * 256ths, since they run for every pixel.
 */
export class Canvas {
  /** Packed, and premultiplied. */
  readonly pixels: Int32Array;
  /** The columns that they were painted between. */
  readonly painted: { left: number; right: number };
  private readonly xs: Float32Array;
  private readonly ys: Float32Array;
  private readonly line: Float32Array;

  constructor(readonly size: Size) {
    this.pixels = new Int32Array(size.width * size.height);
    this.painted = { left: size.width, right: 0 };
    this.xs = new Float32Array(size.width);
    this.ys = new Float32Array(size.width);
    this.line = new Float32Array(size.width);
  }

  /** Paints back to front, having looked from the front to see what will be hidden. */
  paint(plies: readonly Ply[], project: Projection): void {
    const { width, height } = this.size;
    const view = { width, height, hidden: new Uint8Array(this.pixels.length) };
    const fromFront = plies
      .toReversed()
      .map(ply =>
        ply
          .toReversed()
          .flatMap(panel => rasterise(panel, project, view) ?? []),
      );
    for (const rasters of fromFront.reverse()) {
      for (const { panel, shadow } of rasters) {
        if (shadow) this.darken(panel, shadow);
      }
      for (const raster of rasters.reverse()) {
        this.cover(raster);
        for (const { mark, cover } of raster.marks)
          this.mark(mark, cover, raster);
      }
    }
  }

  private darken({ fadeIn, shadow: depth }: Panel, shadow: Field): void {
    const { left, top, width, height } = shadow.box;
    for (let y = top; y < top + height; y++) {
      const fade =
        fadeIn === 'shadow'
          ? ramp(y - top, FADES.shadow[0], FADES.shadow[1])
          : 1;
      const start = y * this.size.width;
      let [from, to] = [left, left + width];
      while (from < to && this.pixels[start + from] === 0) from++;
      while (to > from && this.pixels[start + to - 1] === 0) to--;
      // The lamp is above, so the shadow falls a cell lower.
      readRow(shadow, y - shadow.cell, from, to, this.line);
      this.shadeRun(start, from, to, (depth * fade * 256) | 0);
    }
  }

  private shadeRun(
    start: number,
    from: number,
    to: number,
    strength: number,
  ): void {
    const { pixels, line } = this;
    for (let x = from; x < to; x++) {
      const beneath = pixels[start + x]!;
      const depth = (strength * line[x]!) | 0;
      if (beneath !== 0 && depth > 0)
        pixels[start + x] = shaded(beneath, depth);
    }
  }

  private cover({ panel, coverage, runs, light, across, down }: Raster): void {
    const { left, top, width } = coverage.box;
    this.painted.left = Math.min(this.painted.left, left);
    this.painted.right = Math.max(this.painted.right, left + width);
    const texture = pixelsOf(panel.texture);
    const roundness = (panel.roundness * 256) | 0;
    const fades = panel.fadeIn === 'panel';
    for (const { y, from, to } of runs) {
      const opacity = fades ? ramp(y - top, FADES.panel[0], FADES.panel[1]) : 1;
      const row = (y - top) * coverage.width - left;
      if (opacity < 1)
        for (let x = from; x < to; x++) coverage.data[row + x]! *= opacity;
      readRow(across, y, from, to, this.xs);
      readRow(down, y, from, to, this.ys);
      readRow(light, y, from, to, this.line);
      this.coverRun(
        texture,
        roundness,
        coverage.data,
        row,
        y * this.size.width,
        from,
        to,
      );
    }
  }

  private coverRun(
    texture: Pixels,
    roundness: number,
    inside: Float32Array,
    row: number,
    start: number,
    from: number,
    to: number,
  ): void {
    const { pixels, xs, ys, line } = this;
    for (let x = from; x < to; x++) {
      const colour = colourAt(texture, (xs[x]! * 256) | 0, (ys[x]! * 256) | 0);
      const lit = (line[x]! * roundness) | 0;
      const shown =
        OPAQUE |
        (lit < 0
          ? shaded(colour, -lit)
          : mixed(colour, WHITE, (lit * SHEEN) | 0));
      const alpha = (inside[row + x]! * ((colour >>> 24) + 1)) | 0;
      if (alpha > 1)
        pixels[start + x] =
          alpha < 256 ? mixed(pixels[start + x]!, shown, alpha) : shown;
    }
  }

  private mark(
    { ink, opacity }: Mark,
    cover: Field,
    { coverage, runs }: Raster,
  ): void {
    const { pixels, line } = this;
    const { left, top, width, height } = cover.box;
    const isShade = ink === 'shade';
    const colour = typeof ink === 'number' ? ink : WHITE;
    const strength = (opacity * 256) | 0;
    const inside = coverage.data;
    for (const run of runs) {
      if (run.y < top || run.y >= top + height) continue;
      const from = Math.max(run.from, left);
      const to = Math.min(run.to, left + width);
      const row =
        (run.y - coverage.box.top) * coverage.width - coverage.box.left;
      const start = run.y * this.size.width;
      readRow(cover, run.y, from, to, line);
      for (let x = from; x < to; x++) {
        const share = (line[x]! * inside[row + x]! * strength) | 0;
        if (share <= 0) continue;
        pixels[start + x] = isShade
          ? shaded(pixels[start + x]!, share)
          : mixed(pixels[start + x]!, colour, share);
      }
    }
  }
}
