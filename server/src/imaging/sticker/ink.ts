import sharp from 'sharp';

import { ALPHA, type Channels, toBitmap } from '../raster/bitmap';
import { clamp, ramp } from '../raster/numbers';
import { mapPlane, type Plane } from '../raster/plane';

import { findBorders, findCreases } from './ridges';
import { quantileWithin, type Subject } from './subject';
import { type Point, trace } from './trace';

const BORDER_PEN = { start: 0.11, shortest: 20, prominence: 2.2 };
/** A crease must stand out from its own cloth, so its start is set per photo. */
const CREASE_PEN = { shortest: 26, prominence: 2.6 };
const CREASE_START = { share: 0.965, least: 0.0028, most: 0.03 };

function smoothed(line: Point[]): Point[] {
  return line.map((_, index) => {
    const reach = Math.min(3, index, line.length - 1 - index);
    const near = line.slice(index - reach, index + reach + 1);
    return [
      near.reduce((sum, [x]) => sum + x, 0) / near.length,
      near.reduce((sum, [, y]) => sum + y, 0) / near.length,
    ];
  });
}

/** The outline of a pen stroke that tapers at both ends. */
function penStroke(traced: Point[], width: number): string {
  const line = smoothed(traced);
  const side = (sign: number): string[] =>
    line.map(([x, y], index) => {
      const [fromX, fromY] = line[index - 1] ?? [x, y];
      const [toX, toY] = line[index + 1] ?? [x, y];
      const taper = ramp(Math.min(index, line.length - 1 - index), -4, 8);
      const length = Math.hypot(toX - fromX, toY - fromY) || 1;
      const out = (sign * width * taper) / 2 / length;
      const point = [x + (fromY - toY) * out, y + (toX - fromX) * out];
      return point.map(value => value.toFixed(1)).join();
    });
  return `<polygon points="${[...side(1), ...side(-1).reverse()].join(' ')}"/>`;
}

/** How much ink covers each pixel: a bold outline, and finer lines inside it. */
export async function drawInk(
  { colours, shape, depth }: Subject,
  flat: Channels,
  lineWidth: number,
): Promise<Plane> {
  const free = mapPlane(depth, value => (value > 0.95 ? 1 : 0));
  const creases = findCreases(colours);
  const { share, least, most } = CREASE_START;
  const start = clamp(
    quantileWithin(creases.strength, shape, share),
    least,
    most,
  );
  const lines = [
    ...trace(findBorders(flat), BORDER_PEN, free),
    ...trace(creases, { ...CREASE_PEN, start }, free),
  ];

  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${shape.width}"
    height="${shape.height}">${lines.map(line => penStroke(line, lineWidth)).join('')}</svg>`;
  const { data } = await toBitmap(sharp(Buffer.from(drawing)));
  return mapPlane(depth, (value, at) =>
    Math.max(ramp(value, 0.93, 0.84), data[at * 4 + ALPHA]! / 255),
  );
}
