import sharp from 'sharp';

import { ALPHA, type Channels, toBitmap } from '../raster/bitmap';
import { clamp, quantile, ramp } from '../raster/numbers';
import { mapPlane, type Plane } from '../raster/plane';

import { findBorders, findCreases } from './ridges';
import { pixelsOf, type Subject } from './subject';
import { type Point, trace } from './trace';

const BORDER_PEN = { start: 0.11, shortest: 20, prominence: 2.2 };
const CREASE_PEN = { shortest: 26, prominence: 3 };
const CREASE_START = { least: 0.0028, most: 0.03, overWeave: 5, share: 0.96 };

/** A crease must be among its cloth's strongest, and well above its weave. */
function creaseStart({ data }: Plane, shape: Plane): number {
  const { least, most, overWeave, share } = CREASE_START;
  const strengths = pixelsOf(shape).map(at => data[at]!);
  const weave = quantile(strengths, 0.7);
  return clamp(
    Math.max(quantile(strengths, share), overWeave * weave),
    least,
    most,
  );
}

/** This many short lines this close together are a busy print, not a detail. */
const SCRIBBLE = { count: 7, within: 72, longestSteps: 44 };

function withoutScribble(lines: Point[][]): Point[][] {
  const isShort = (line: Point[]): boolean =>
    line.length < SCRIBBLE.longestSteps;
  const middleOf = (line: Point[]): Point => line[line.length >> 1]!;
  const middles = lines.filter(isShort).map(middleOf);
  return lines.filter(line => {
    if (!isShort(line)) return true;
    const [x, y] = middleOf(line);
    const near = middles.filter(
      other => (other[0] - x) ** 2 + (other[1] - y) ** 2 < SCRIBBLE.within ** 2,
    );
    return near.length < SCRIBBLE.count;
  });
}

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
  const start = creaseStart(creases.strength, shape);
  const lines = withoutScribble([
    ...trace(findBorders(flat), BORDER_PEN, free),
    ...trace(creases, { ...CREASE_PEN, start }, free),
  ]);

  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${shape.width}"
    height="${shape.height}">${lines.map(line => penStroke(line, lineWidth)).join('')}</svg>`;
  const { data } = await toBitmap(sharp(Buffer.from(drawing)));
  return mapPlane(depth, (value, at) =>
    Math.max(ramp(value, 0.93, 0.84), data[at * 4 + ALPHA]! / 255),
  );
}
