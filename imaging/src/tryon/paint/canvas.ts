import { ramp } from '../../maths/numbers';
import type { Box, Size } from '../../maths/points';
import { lit, mixed, OPAQUE, shaded, WHITE } from '../../raster/colour';
import { type Field, readRow, stretchesOf, WholeBox } from '../../raster/field';
import { colourAt, type Pixels, pixelsOf } from '../../raster/sampler';
import { Scratch } from '../../raster/scratch';

import type { Ply, Projection } from './panel';
import { type Raster, rasterise } from './raster';

/** Pixels below a panel's top between which it, or its shadow, fades in. */
const FADES = { panel: [0, 40], shadow: [70, 130] } as const;
/** Nearer than this to none or to all, a shadow is outside its panel or deep beneath it. */
const FAINT = 1e-3;

const [flags, scratch] = [new Scratch(Uint8Array), new Scratch(Float32Array)];

/**
 * A transparent picture that panels are painted on. Its sums are in whole
 * 256ths, since they run for every pixel.
 */
export class Canvas {
  readonly size: Box;
  /** Packed, and premultiplied. */
  readonly pixels: Int32Array;
  /** The columns that each row was painted between. */
  readonly painted: { lefts: Int32Array; rights: Int32Array };
  private readonly xs: Float32Array;
  private readonly ys: Float32Array;
  private readonly line: Float32Array;
  private readonly colours: Int32Array;

  constructor(size: Size) {
    this.size = new WholeBox(size);
    this.pixels = new Int32Array(size.width * size.height);
    this.painted = {
      lefts: new Int32Array(size.height).fill(size.width),
      rights: new Int32Array(size.height),
    };
    this.xs = new Float32Array(size.width);
    this.ys = new Float32Array(size.width);
    this.line = new Float32Array(size.width);
    this.colours = new Int32Array(size.width);
  }

  /** Paints back to front, having looked from the front to see what will be hidden. */
  paint(plies: readonly Ply[], project: Projection): void {
    const { size } = this;
    flags.reclaim();
    scratch.reclaim();
    const view = { size, hidden: flags.take(this.pixels.length), scratch };
    const fromFront = plies
      .toReversed()
      .map(ply =>
        ply
          .toReversed()
          .flatMap(panel => rasterise(panel, project, view) ?? []),
      );
    for (const rasters of fromFront.reverse()) {
      for (const raster of rasters) {
        if (raster.shadow) this.darken(raster, raster.shadow);
      }
      for (const raster of rasters.reverse()) {
        this.cover(raster);
        for (const mark of raster.marks) this.mark(mark, raster.coverage);
      }
    }
  }

  /** Only the fringe of an opaque panel's shadow can show. */
  private darken({ panel, isOpaque }: Raster, shadow: Field): void {
    const { box, cell } = shadow;
    for (const run of stretchesOf(shadow, FAINT, isOpaque ? 1 - FAINT : 2)) {
      // The lamp is above, so the shadow falls a cell lower.
      const top = box.top + (run.y + 1) * cell + (cell >> 1);
      const from = box.left + run.from * cell + (cell >> 1);
      const to = box.left + Math.min(run.to * cell + (cell >> 1), box.width);
      for (let y = top; y < Math.min(top + cell, box.top + box.height); y++) {
        const fade =
          panel.fadeIn === 'shadow'
            ? ramp(y - box.top, FADES.shadow[0], FADES.shadow[1])
            : 1;
        readRow(shadow, y - cell, from, to, this.line);
        this.shadeRun(
          y * this.size.width,
          from,
          to,
          (panel.shadow * fade * 256) | 0,
        );
      }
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
      if (beneath !== 0)
        pixels[start + x] = shaded(beneath, (strength * line[x]!) | 0);
    }
  }

  private cover({ panel, coverage, runs, light, across, down }: Raster): void {
    const { left, top } = coverage.box;
    const { lefts, rights } = this.painted;
    const texture = pixelsOf(panel.texture);
    const roundness = (panel.roundness * 256) | 0;
    const fades = panel.fadeIn === 'panel';
    const { xs, ys, line, colours } = this;
    const isPlain = texture.pixels.length === 1;
    if (isPlain) colours.fill(texture.pixels[0]!);
    for (const { y, from, to } of runs) {
      lefts[y] = Math.min(lefts[y]!, from);
      rights[y] = Math.max(rights[y]!, to);
      if (isPlain && texture.pixels[0] === 0) continue;
      const opacity = fades ? ramp(y - top, FADES.panel[0], FADES.panel[1]) : 1;
      const row = (y - top) * coverage.width - left;
      if (opacity < 1)
        for (let x = from; x < to; x++) coverage.data[row + x]! *= opacity;
      if (!isPlain) {
        readRow(across, y, from, to, xs);
        readRow(down, y, from, to, ys);
        this.readTexture(texture, from, to);
      }
      readRow(light, y, from, to, line);
      this.coverRun(
        roundness,
        coverage.data,
        row,
        y * this.size.width,
        from,
        to,
      );
    }
  }

  private readTexture(texture: Pixels, from: number, to: number): void {
    const { colours, xs, ys } = this;
    for (let x = from; x < to; x++)
      colours[x] = colourAt(texture, (xs[x]! * 256) | 0, (ys[x]! * 256) | 0);
  }

  private coverRun(
    roundness: number,
    inside: Float32Array,
    row: number,
    start: number,
    from: number,
    to: number,
  ): void {
    const { pixels, colours, line } = this;
    for (let x = from; x < to; x++) {
      const colour = colours[x]!;
      const shown = lit(colour, (line[x]! * roundness) | 0) | OPAQUE;
      const alpha = (inside[row + x]! * ((colour >>> 24) + 1)) | 0;
      if (alpha > 1)
        pixels[start + x] =
          alpha < 256 ? mixed(pixels[start + x]!, shown, alpha) : shown;
    }
  }

  private mark(
    { mark: { ink, opacity }, cover, runs }: Raster['marks'][number],
    coverage: Field,
  ): void {
    const { pixels, line } = this;
    const isShade = ink === 'shade';
    const colour = typeof ink === 'number' ? ink : WHITE;
    const strength = (opacity * 256) | 0;
    const inside = coverage.data;
    for (const { y, from, to } of runs) {
      const row = (y - coverage.box.top) * coverage.width - coverage.box.left;
      const start = y * this.size.width;
      readRow(cover, y, from, to, line);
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
