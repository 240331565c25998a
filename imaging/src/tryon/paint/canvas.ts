import { ramp } from '../../maths/numbers';
import type { Size } from '../../maths/points';

import { mixed, OPAQUE, shaded, WHITE } from './colour';
import { type Field, readRow } from './field';
import type { Mark, Panel, Ply, Projection } from './panel';
import { type Raster, rasterise } from './raster';
import { samplerOf } from './sampler';

/** How much of the lamp's light is added as white, or black cloth would show no form. */
const SHEEN = 0.7;
/** Pixels below a panel's top between which it, or its shadow, fades in. */
const FADES = { panel: [0, 40], shadow: [70, 130] } as const;

/**
 * A transparent picture that panels are painted on, back to front. Its sums
 * are in whole 256ths, since they run a million times a picture.
 */
export class Canvas {
  /** Packed, and premultiplied. */
  readonly pixels: Int32Array;
  private readonly rows: [Float32Array, Float32Array, Float32Array];

  constructor(readonly size: Size) {
    const row = (): Float32Array => new Float32Array(size.width);
    this.pixels = new Int32Array(size.width * size.height);
    this.rows = [row(), row(), row()];
  }

  paint(ply: Ply, project: Projection): void {
    const rasters = ply.map(panel => rasterise(panel, project, this.size));
    for (const { panel, shadow } of rasters) {
      if (shadow) this.darken(panel, shadow);
    }
    for (const raster of rasters) {
      this.cover(raster);
      for (const { mark, cover } of raster.marks)
        this.mark(mark, cover, raster.coverage);
    }
  }

  private darken(panel: Panel, shadow: Field): void {
    const { pixels } = this;
    const { left, top, width, height } = shadow.box;
    const [line] = this.rows;
    for (let y = top; y < top + height; y++) {
      const fade =
        panel.fadeIn === 'shadow' ? ramp(y - top, ...FADES.shadow) : 1;
      const strength = panel.shadow * fade * 256;
      const start = y * this.size.width;
      // The lamp is above, so the shadow falls a cell lower.
      readRow(shadow, y - shadow.cell, left, left + width, line);
      for (let x = left; x < left + width; x++) {
        const beneath = pixels[start + x]!;
        const depth = (strength * line[x]!) | 0;
        if (beneath !== 0 && depth > 0)
          pixels[start + x] = shaded(beneath, depth);
      }
    }
  }

  private cover({ panel, coverage, light, across, down }: Raster): void {
    const { pixels } = this;
    const { left, top, width, height } = coverage.box;
    const [xs, ys, lights] = this.rows;
    const colourAt = samplerOf(panel.texture);
    const [isPlain, plain] = [!panel.pins, colourAt(0, 0)];
    const roundness = panel.roundness * 256;
    const inside = coverage.data;
    for (let y = top; y < top + height; y++) {
      const opacity =
        panel.fadeIn === 'panel' ? ramp(y - top, ...FADES.panel) * 256 : 256;
      const row = (y - top) * coverage.width - left;
      const start = y * this.size.width;
      if (!isPlain) {
        readRow(across, y, left, left + width, xs);
        readRow(down, y, left, left + width, ys);
      }
      readRow(light, y, left, left + width, lights);
      for (let x = left; x < left + width; x++) {
        const covered = (inside[row + x]! * opacity) | 0;
        if (covered === 0) continue;
        const colour = isPlain
          ? plain
          : colourAt((xs[x]! * 256) | 0, (ys[x]! * 256) | 0);
        const lit = lights[x]! * roundness;
        const shown =
          lit < 0
            ? shaded(colour, -lit | 0)
            : mixed(colour, WHITE, (lit * SHEEN) | 0);
        const alpha = (covered * (colour >>> 24) + 256) >> 8;
        if (alpha > 1)
          pixels[start + x] = mixed(pixels[start + x]!, shown | OPAQUE, alpha);
      }
    }
  }

  private mark({ ink, opacity }: Mark, cover: Field, within: Field): void {
    const { pixels } = this;
    const [own, clip] = [cover.box, within.box];
    const left = Math.max(own.left, clip.left);
    const right = Math.min(own.left + own.width, clip.left + clip.width);
    const bottom = Math.min(own.top + own.height, clip.top + clip.height);
    const isShade = ink === 'shade';
    const colour = typeof ink === 'number' ? ink : WHITE;
    const [line] = this.rows;
    for (let y = Math.max(own.top, clip.top); y < bottom; y++) {
      const row = (y - clip.top) * within.width - clip.left;
      const start = y * this.size.width;
      readRow(cover, y, left, right, line);
      for (let x = left; x < right; x++) {
        const share = (line[x]! * within.data[row + x]! * opacity * 256) | 0;
        if (share <= 0) continue;
        pixels[start + x] = isShade
          ? shaded(pixels[start + x]!, share)
          : mixed(pixels[start + x]!, colour, share);
      }
    }
  }
}
