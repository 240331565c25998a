import { best, clamp, mean, median, spaced } from '../../maths/numbers';
import { moved, type Point, type Size } from '../../maths/points';
import {
  type Bitmap,
  coloursOf,
  createBitmap,
  packed,
} from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import { brightnessOf, OPAQUE, type Packed } from '../../raster/colour';
import { colourAt, pixelsOf } from '../../raster/sampler';
import type { PieceToDress } from '../../types';

import type { Cloth } from './cloth';
import { commonest, dabberOf, meanColour, unlikeness } from './colours';
import { perCloth } from './perCloth';

/** A typical square of a piece's own material, to make drawn parts from. */
export interface Swatch {
  colour: Packed;
  square: Bitmap;
  pixelsPerCm: number;
}

type Labels = Pick<PieceToDress, 'colour' | 'pattern'>;

/** Cells of the mask between the places where its colour is read. */
const SPACING = 4;
/** With no dye that has this share of it, a piece's colour is the blend of them all. */
const DOMINANT = 0.17;
/** A square's side is at most so many readings. A print needs room to repeat. */
const LARGEST = { plain: 5, printed: 9 };
/** Light and shade broader than this share of the square are ironed out. */
const IRONED = { plain: 1 / 16, printed: 1 / 2 };
/** A mark more than so many times the usual grain is a seam or a logo, and is not repeated. */
const LOUDEST = { plain: 1, printed: 8 };

/** Whether a pattern covers all of it. */
export function isPrinted({ pattern }: Pick<Labels, 'pattern'>): boolean {
  return !!pattern && pattern !== 'solid' && pattern !== 'graphic';
}

/** The colours within each square of this many readings that lies wholly on the cloth. */
function squaresOf(
  readings: Map<number, Packed>,
  points: Point[],
  side: number,
): { corner: Point; colours: Packed[] }[] {
  return points.flatMap(corner => {
    const colours: Packed[] = [];
    for (let at = side * side - 1; at >= 0; at--) {
      const colour = readings.get(
        keyOf(
          corner[0] + (at % side) * SPACING,
          corner[1] + Math.floor(at / side) * SPACING,
        ),
      );
      if (colour === undefined) return [];
      colours.push(colour);
    }
    return [{ corner, colours }];
  });
}

function keyOf(x: number, y: number): number {
  return (y << 10) + x;
}

function snip(cloth: Cloth, corner: Point, cells: number): Bitmap {
  const side = Math.ceil(cells * cloth.pixelsPerCell) + 1;
  const square = createBitmap({ width: side, height: side });
  const texture = pixelsOf(cloth.texture);
  const pixels = packed(square);
  for (let at = 0; at < pixels.length; at++) {
    const offset: Point = [at % side, Math.floor(at / side)];
    const { 0: x, 1: y } = cloth.toTexture(
      moved(corner, offset, 1 / cloth.pixelsPerCell),
    );
    pixels[at] = colourAt(texture, (x * 256) | 0, (y * 256) | 0) | OPAQUE;
  }
  return square;
}

/** Keeps only the fine grain, on an even ground, so that repeats do not show. */
function iron(
  square: Bitmap,
  ground: Packed,
  surface: keyof typeof IRONED,
): void {
  const radius = Math.ceil(square.width * IRONED[surface]);
  coloursOf(square).forEach((plane, channel) => {
    const broad = blur(plane, radius).data;
    const level = (ground >> (channel * 8)) & 255;
    const grain = plane.data;
    for (let at = 0; at < grain.length; at++)
      grain[at] = (grain[at]! - broad[at]!) * 255;
    const some = spaced(0, grain.length - 1, 99).map(at =>
      Math.abs(grain[at | 0]!),
    );
    const most = median(some) * LOUDEST[surface];
    for (let at = 0; at < grain.length; at++)
      square.data[at * 4 + channel] = level + clamp(grain[at]!, -most, most);
  });
}

/** Black leather mirrors the room, so its own colour is that of its darker half. */
function withoutGlare(colours: Packed[], typical: Packed): Packed {
  const middle = median(colours.map(brightnessOf));
  return brightnessOf(typical) > middle
    ? meanColour(colours.filter(colour => brightnessOf(colour) <= middle))
    : typical;
}

function sample(
  cloth: Cloth,
  named: Labels['colour'],
  pattern: Labels['pattern'],
): Omit<Swatch, 'pixelsPerCm'> {
  const hasPrint = isPrinted({ pattern });
  const surface = hasPrint ? 'printed' : 'plain';
  const { mask } = cloth;
  // A chain can pass between all the readings, so its highest point is added.
  const points = [...mask.pointsWhere(() => true, SPACING), ...mask.rim(0, 0)];
  const colours = points.map(dabberOf(cloth, SPACING / 2));
  const readings = new Map(
    points.map((point, at) => [keyOf(...point), colours[at]!]),
  );
  const main = commonest(colours, named);
  const typical = main.share > DOMINANT ? main.colour : meanColour(colours);
  const spreadOf = (some: Packed[]): number =>
    mean(some.map(colour => unlikeness(colour, typical)));
  const [ground, spread] = hasPrint
    ? [meanColour(colours), spreadOf(colours)]
    : [typical, 0];

  let side = LARGEST[surface];
  let squares = squaresOf(readings, points, side);
  while (side > 1 && squares.length < points.length / LARGEST.printed)
    squares = squaresOf(readings, points, --side);
  const chosen = best(
    squares,
    ({ colours }) =>
      -unlikeness(meanColour(colours), ground) -
      Math.abs(spreadOf(colours) - spread),
  );
  const square = snip(cloth, chosen.corner, (side - 1) * SPACING);
  const dye = named === 'black' ? withoutGlare(colours, ground) : ground;
  const colour = hasPrint ? meanColour(chosen.colours) : dye;
  iron(square, colour, surface);
  return { colour, square };
}

const sampleOf = perCloth(sample);

/** `centimetres` is about the real length of the piece's longer side. */
export function swatchOf(
  { cloth, colour, pattern }: Labels & { cloth: Cloth },
  centimetres: number,
): Swatch {
  const { width, height } = cloth.texture;
  return {
    ...sampleOf(cloth, colour, pattern),
    pixelsPerCm: Math.max(width, height) / centimetres,
  };
}

/** The pixel of a square's side that lies so far along its mirrored repeats. */
function mirroredTo(side: number, at: number): number {
  return Math.min(at % (2 * side), 2 * side - 1 - (at % (2 * side)));
}

/** A length of the material, measured in centimetres: its square, mirrored to and fro. */
export function woven({ square, pixelsPerCm }: Swatch, size: Size): Bitmap {
  const width = Math.ceil(size.width * pixelsPerCm) + 1;
  const height = Math.ceil(size.height * pixelsPerCm) + 1;
  const length = createBitmap({ width, height });
  const [from, to] = [packed(square), packed(length)];
  const side = square.width;
  const columns = new Int32Array(width).map((_, x) => mirroredTo(side, x));
  for (let y = 0; y < height; y++) {
    const row = mirroredTo(side, y) * side;
    for (let x = 0; x < width; x++)
      to[y * width + x] = from[row + columns[x]!]!;
  }
  return length;
}
