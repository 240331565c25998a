import { quantile } from '../../maths/numbers';
import {
  ALPHA,
  type Bitmap,
  createBitmap,
  LEAST_ALPHA,
  packed,
} from '../../raster/bitmap';
import { blurWithin } from '../../raster/blur';
import { brightnessOf, type Packed } from '../../raster/colour';
import { createField, type Field } from '../../raster/field';
import { mapPlane } from '../../raster/plane';
import { colourAt, pixelsOf } from '../../raster/sampler';

import { commonest, meanColour, unlikeness } from './colours';

/** Readings of the light along the cloth's longer side. */
const READINGS = 32;
/** This share of the cloth is darker than where it is well lit. */
const WELL_LIT = 0.58;
/** A shadow's edge is soft and a panel's is sharp: how unlike two neighbours of one dye may be. */
const STEP = 0.8;
/** The light is uneven when this share of the cloth is below this level of the well lit. */
const UNEVEN = { share: 0.11, level: 0.76 };
/** Shade down to this level of the well lit stays. */
const KEPT = 0.96;
/** Added to every brightness, so that the grain of dark cloth is no shadow. */
const FLOOR = 90;

/** The colour of each cell that lies on the cloth, by its place in the grid. */
function readingsOf(texture: Bitmap, grid: Field): Map<number, Packed> {
  const pixels = packed(texture);
  const { cell } = grid;
  const [across, down] = [cell >> 2, (cell >> 2) * texture.width];
  const readings = new Map<number, Packed>();
  for (let y = cell >> 1; y < texture.height; y += cell) {
    for (let x = cell >> 1; x < texture.width; x += cell) {
      const dab = [0, -across, across, -down, down].map(
        step => pixels[y * texture.width + x + step] ?? 0,
      );
      const at = ((y / cell) | 0) * grid.width + ((x / cell) | 0);
      if (dab.every(pixel => pixel >>> 24 >= LEAST_ALPHA.opaque))
        readings.set(at, meanColour(dab));
    }
  }
  return readings;
}

/** The light that each cell lacks, as a small picture. Null if the light is even. */
function lackOf(texture: Bitmap, grid: Field): Bitmap | null {
  const readings = readingsOf(texture, grid);
  const shadeOf = (colour: Packed): number => brightnessOf(colour) + FLOOR;
  const colours = [...readings.values()];
  const lit = quantile(colours.map(shadeOf), WELL_LIT);
  const isEven = (some: Packed[]): boolean =>
    some.filter(colour => shadeOf(colour) < UNEVEN.level * lit).length <=
    UNEVEN.share * colours.length;
  if (isEven(colours)) return null;

  const dye = commonest(
    colours.filter(colour => Math.abs(shadeOf(colour) / lit - 1) < 1 - KEPT),
  ).colour;
  const dyed = new Map(
    [...readings].filter(([, colour]) => unlikeness(colour, dye) < STEP),
  );
  for (const [at, colour] of dyed) {
    for (const next of [at - 1, at + 1, at - grid.width, at + grid.width]) {
      const beside = dyed.has(next) ? undefined : readings.get(next);
      if (beside && unlikeness(beside, colour) < STEP) dyed.set(next, beside);
    }
  }
  if (isEven([...dyed.values()])) return null;

  const spread = blurWithin(
    mapPlane(grid, (_, at) => Number(readings.has(at))),
    1,
  );
  const lack = createBitmap(grid);
  [0, 8, 16].forEach((shift, channel) => {
    const levelOf = (colour: Packed): number => (colour >> shift) & 255;
    const light = spread(
      mapPlane(grid, (_, at) => levelOf(dyed.get(at) ?? dye)),
    );
    light.data.forEach((level, at) => {
      lack.data[4 * at + channel] = KEPT * levelOf(dye) - level;
    });
  });
  return lack;
}

/** Clears plain cloth of the photographer's shadow, in place. */
export function liftShadows(texture: Bitmap): void {
  const { data, width, height } = texture;
  const cell = Math.ceil(Math.max(width, height) / READINGS);
  const lack = lackOf(
    texture,
    createField({ width, height, left: 0, top: 0 }, cell),
  );
  if (!lack) return;
  const [light, step] = [pixelsOf(lack), 256 / cell];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const more =
        data[at + ALPHA] && colourAt(light, (x * step) | 0, (y * step) | 0);
      if (!more) continue;
      data[at]! += more & 255;
      data[at + 1]! += (more >> 8) & 255;
      data[at + 2]! += (more >> 16) & 255;
    }
  }
}
