import { ramp } from '../../maths/numbers';
import { ALPHA } from '../../raster/bitmap';

import { type Field, readRow } from './field';
import { type Panel, type Projection, type Raster, rasterise } from './panel';
import { samplerOf } from './sampler';
import { PICTURE } from './stage';

/** Light is added as well as multiplied, or black cloth would show no form. */
const SHEEN = 70;
/** Pixels below a panel's top between which it, or its shadow, fades in. */
const FADES = { panel: [0, 40], shadow: [70, 130] } as const;
/** A fainter shadow does not show. */
const FAINTEST_SHADOW = 0.01;

const emptyRow = (): Float32Array => new Float32Array(PICTURE.width);

/** A transparent picture that panels are painted on, back to front. */
export class Canvas {
  /** RGBA, premultiplied. */
  readonly pixels = new Uint8Array(PICTURE.width * PICTURE.height * 4);

  /** Paints the panels of one garment, which cast no shadow on each other. */
  paint(panels: readonly Panel[], project: Projection): void {
    const rasters = panels.map(panel => rasterise(panel, project));
    for (const { panel, shadow } of rasters) {
      if (shadow) this.darken(panel, shadow);
    }
    for (const raster of rasters) this.cover(raster);
  }

  private darken(panel: Panel, shadow: Field): void {
    const { pixels } = this;
    const { left, top, width, height } = shadow.box;
    const line = emptyRow();
    for (let y = top; y < top + height; y++) {
      const strength =
        panel.shadow *
        (panel.fadeIn === 'shadow' ? ramp(y - top, ...FADES.shadow) : 1);
      readRow(shadow, y, left, left + width, line);
      for (let x = left; x < left + width; x++) {
        const at = (y * PICTURE.width + x) * 4;
        if (pixels[at + ALPHA] === 0 || line[x]! < FAINTEST_SHADOW) continue;
        const kept = (256 * (1 - strength * line[x]!)) | 0;
        pixels[at] = (pixels[at]! * kept) >> 8;
        pixels[at + 1] = (pixels[at + 1]! * kept) >> 8;
        pixels[at + 2] = (pixels[at + 2]! * kept) >> 8;
      }
    }
  }

  private cover({ panel, coverage, light, across, down }: Raster): void {
    const { left, top, width, height } = coverage.box;
    const [xs, ys, lights] = [emptyRow(), emptyRow(), emptyRow()];
    const colourAt = samplerOf(panel.texture);
    const plain = panel.pins ? null : colourAt(0, 0);
    for (let y = top; y < top + height; y++) {
      const opacity =
        panel.fadeIn === 'panel' ? ramp(y - top, ...FADES.panel) : 1;
      const row = (y - top) * coverage.width - left;
      if (plain === null) {
        readRow(across, y, left, left + width, xs);
        readRow(down, y, left, left + width, ys);
      }
      readRow(light, y, left, left + width, lights);
      for (let x = left; x < left + width; x++) {
        const covered = (coverage.data[row + x]! * opacity * 256) | 0;
        if (covered > 0)
          this.blend(
            (y * PICTURE.width + x) * 4,
            plain ?? colourAt((xs[x]! * 256) | 0, (ys[x]! * 256) | 0),
            covered,
            (lights[x]! * panel.roundness * 256) | 0,
          );
      }
    }
  }

  /** In whole numbers out of 256, since this runs a million times a picture. */
  private blend(
    at: number,
    colour: number,
    covered: number,
    lit: number,
  ): void {
    const { pixels } = this;
    const alpha = ((covered * (colour >>> 24)) / 255) | 0;
    const gain = 256 + lit;
    const sheen = Math.max(0, lit) * SHEEN;
    for (let channel = 0; channel < 3; channel++) {
      const value = Math.min(
        255,
        (((colour >> (channel * 8)) & 255) * gain + sheen) >> 8,
      );
      pixels[at + channel]! += ((value - pixels[at + channel]!) * alpha) >> 8;
    }
    pixels[at + ALPHA]! += ((255 - pixels[at + ALPHA]!) * alpha) >> 8;
  }
}
