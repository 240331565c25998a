import { quantile } from '../../maths/numbers';
import { type Bitmap, LEAST_ALPHA, packed } from '../../raster/bitmap';
import { blurWithin } from '../../raster/blur';
import { brightnessOf, type Packed } from '../../raster/colour';
import { createField, type Field, readRow } from '../../raster/field';
import { mapPlane } from '../../raster/plane';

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
/** Added to every level, so that the grain of a deep shadow is not magnified. */
const FLOOR = 30;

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

/** What each channel is multiplied by for the light to be even. Null if it is already. */
function gainsOf(texture: Bitmap): Field[] | null {
  const cell = Math.ceil(Math.max(texture.width, texture.height) / READINGS);
  const grid = createField({ ...texture, left: 0, top: 0 }, cell);
  const readings = readingsOf(texture, grid);
  const shadeOf = (colour: Packed): number => brightnessOf(colour) + 3 * FLOOR;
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
  return [0, 8, 16].map(shift => {
    const levelOf = (colour: Packed): number =>
      ((colour >> shift) & 255) + FLOOR;
    const light = spread(
      mapPlane(grid, (_, at) => levelOf(dyed.get(at) ?? dye) / levelOf(dye)),
    );
    return { ...grid, ...mapPlane(light, own => Math.max(1, KEPT / own)) };
  });
}

function lift(texture: Bitmap, gains: Field, channel: number): void {
  const { data, width, height } = texture;
  const line = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    readRow(gains, y, 0, width, line);
    for (let x = 0, at = 4 * y * width + channel; x < width; x++, at += 4) {
      if (line[x]! > 1) data[at] = ((data[at]! + FLOOR) * line[x]! - FLOOR) | 0;
    }
  }
}

/** Clears plain cloth of the photographer's shadow, in place. */
export function liftShadows(texture: Bitmap): void {
  gainsOf(texture)?.forEach((gains, channel) => lift(texture, gains, channel));
}
