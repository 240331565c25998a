import { clamp, median } from '../../maths/numbers';
import { moved, type Point, type Sided } from '../../maths/points';
import {
  ALPHA,
  type Bitmap,
  channelOf,
  coloursOf,
  createBitmap,
  packed,
} from '../../raster/bitmap';
import { OPAQUE } from '../../raster/colour';
import { colourAt, pixelsOf } from '../../raster/sampler';
import { loadNetwork } from '../../runtime';
import type { Cloth } from '../cloth/cloth';
import { perCloth } from '../cloth/perCloth';

/** In the order of the network's output. */
const STYLES = [
  'round',
  'square',
  'v',
  'straps',
  'shirt',
  'stand',
  'roll',
  'lapel',
  'hood',
] as const;
export type NeckStyle = (typeof STYLES)[number];

/** What the network makes of a garment's neck, on the mask's grid. */
export interface NeckSighting {
  /** Where the front edge leaves each shoulder, or where a collar or hood rises from it. */
  ends: Sided<Point>;
  /** The lowest point of the opening. The inside of the back shows above it. */
  throat: Point;
  /** The points of a shirt's collar, if it has one. */
  tips: Sided<Point>;
  chances: Record<NeckStyle, number>;
  /** A drawing has its kind's collar, however it looks. */
  isDrawn: boolean;
}

const network = loadNetwork('necks.onnx');
/** The pixels across what it sees. */
const SIDE = 128;
/** That square's side is a share of the width between two levels, within limits that are shares of the height. */
const SQUARE = {
  ofWidth: 1.1,
  levels: [0.15, 0.6],
  ofHeight: [0.38, 0.75],
  headroom: 0.06,
} as const;

/** The square round a pressed garment's neck and chest, and the way back from shares of its side. */
export function viewOfNeck(
  cloth: Cloth,
  side: number,
): { picture: Bitmap; toMask(point: Point): Point } {
  const { mask } = cloth;
  const width = median(
    mask
      .levels(SQUARE.levels)
      .map(y => mask.reachAt(-1, y) + mask.reachAt(1, y)),
  );
  const { height } = mask.box;
  const cells =
    height * clamp((SQUARE.ofWidth * width) / height, ...SQUARE.ofHeight);
  const [left, top] = [-cells / 2, mask.top - SQUARE.headroom * cells];

  const texture = pixelsOf(cloth.texture);
  const picture = createBitmap({ width: side, height: side });
  const pixels = packed(picture);
  for (let row = 0; row < side; row++) {
    const y = top + ((row + 0.5) * cells) / side;
    const from = cloth.toTexture([left, y]);
    const across = moved(cloth.toTexture([left + cells, y]), from, -1);
    for (let column = 0; column < side; column++) {
      const share = (column + 0.5) / side;
      if (!mask.has(left + share * cells, y)) continue;
      const u = ((from[0] + share * across[0]) * 256) | 0;
      const v = ((from[1] + share * across[1]) * 256) | 0;
      pixels[row * side + column] = colourAt(texture, u, v) | OPAQUE;
    }
  }
  return { picture, toMask: point => moved([left, top], point, cells) };
}

export const sightNeck = perCloth(
  async (cloth: Cloth, isDrawn: boolean): Promise<NeckSighting> => {
    const { picture, toMask } = viewOfNeck(cloth, SIDE);
    const cover = channelOf(picture, ALPHA).data;
    const output = await network(coloursOf(picture), { cover });
    const [points, styles] = [output('points'), output('styles')];
    const point = (index: number): Point =>
      toMask([points[2 * index]!, points[2 * index + 1]!]);
    return {
      ends: { [-1]: point(0), 1: point(2) },
      isDrawn,
      throat: point(1),
      tips: { [-1]: point(3), 1: point(4) },
      chances: Object.fromEntries(
        STYLES.map((style, at) => [style, styles[at]]),
      ) as NeckSighting['chances'],
    };
  },
);
