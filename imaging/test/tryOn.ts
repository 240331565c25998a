import sharp from 'sharp';

import type { GarmentType, TryOnOptions } from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';

import { CLEAR } from '../src/raster/bitmap';
import { dress } from '../src/tryon';
import { posed } from '../src/tryon/figure/figure';
import { onStage, PICTURE } from '../src/tryon/paint/stage';
import type { PieceToDress } from '../src/types';

const DYES = { red: [220, 20, 20], green: [20, 200, 20], blue: [20, 20, 220] };
type Dye = keyof typeof DYES;

/** A cut-out in the shape of a type's drawing, dyed one colour that is easy to find again. */
export async function cutout(
  type: GarmentType,
  dye: Dye,
  turn = 0,
): Promise<PieceToDress> {
  const drawing = await sharp(Buffer.from(drawGarment({ type })))
    .resize(300)
    .linear([0, 0, 0], DYES[dye])
    .png()
    .toBuffer();
  return {
    type,
    picture: await sharp(drawing)
      .rotate(turn, { background: CLEAR })
      .toBuffer(),
  };
}

export async function worn(
  type: GarmentType,
  dye: Dye,
  labels: Partial<PieceToDress>,
) {
  return { ...(await cutout(type, dye)), ...labels };
}

export async function tryOn(
  pieces: (Promise<PieceToDress> | PieceToDress)[],
  options: TryOnOptions = {},
) {
  const { data: pixels } = await dress(await Promise.all(pieces), options);
  const nameAt = (x: number, y: number) => {
    const at = (Math.round(y) * PICTURE.width + Math.round(x)) * 4;
    const [red = 0, green = 0, blue = 0] = pixels.subarray(at, at + 3);
    if (red > 2.5 * green && red > blue) return 'red';
    if (green > 1.5 * red) return 'green';
    if (blue > 1.5 * red) return 'blue';
    return red - blue > 45 ? 'skin' : 'pale';
  };
  return {
    nameAt,
    /** What shows at a place on the figure, in centimetres. */
    at: (x: number, y: number) => nameAt(...onStage(posed([x, y]))),
  };
}

/** A cut-out of SVG shapes, in a square of 100 whose middle is at x = 0. */
export function shapes(svg: string) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 0 100 100">${svg}</svg>`,
  );
}
