import sharp from 'sharp';

import { ALPHA, type Bitmap, type Channels, toBitmap } from '../raster/bitmap';
import { clamp, quantile, ramp } from '../raster/numbers';
import { type Plane, rampPlane } from '../raster/plane';

import { findBorders, findCreases } from './ridges';
import { pixelsOf, type Subject } from './subject';
import { type Point, trace } from './trace';

const BORDER_PEN = { start: 0.19, shortest: 20, prominence: 2.6 };
const CREASE_PEN = { shortest: 26, prominence: 3 };
const CREASE_START = { least: 0.0075, most: 0.08, overWeave: 5, share: 0.96 };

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

/** In pixels. A crease that spans less is only the ring around a bright speck. */
const LEAST_SPAN = 20;

function goesSomewhere(line: Point[]): boolean {
  const [startX, startY] = line[0]!;
  return line.some(([x, y]) => Math.hypot(x - startX, y - startY) > LEAST_SPAN);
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

/** Every other point is enough for a curve this smooth. */
function smoothed(line: Point[]): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < line.length; index += 2) {
    const reach = Math.min(3, index, line.length - 1 - index);
    let x = 0;
    let y = 0;
    for (let near = index - reach; near <= index + reach; near++) {
      x += line[near]![0];
      y += line[near]![1];
    }
    points.push([x / (2 * reach + 1), y / (2 * reach + 1)]);
  }
  return points;
}

/** The outline of a pen stroke that tapers at both ends, in tenths of a pixel. */
function penStroke(traced: Point[], width: number): string {
  const line = smoothed(traced);
  const side = (sign: number): string[] =>
    line.map((point, index) => {
      const from = line[Math.max(index - 1, 0)]!;
      const to = line[Math.min(index + 1, line.length - 1)]!;
      const acrossX = from[1] - to[1];
      const acrossY = to[0] - from[0];
      const taper = ramp(Math.min(index, line.length - 1 - index), -2, 4);
      const out =
        (sign * width * taper) / 2 / (Math.hypot(acrossX, acrossY) || 1);
      const x = Math.round(10 * (point[0] + acrossX * out));
      const y = Math.round(10 * (point[1] + acrossY * out));
      return `${x},${y}`;
    });
  return `<polygon points="${[...side(1), ...side(-1).reverse()].join(' ')}"/>`;
}

function addStrokes({ data: ink }: Plane, { data }: Bitmap): void {
  for (let at = 0; at < ink.length; at++) {
    const cover = data[at * 4 + ALPHA]!;
    if (cover > 0) ink[at] = Math.max(ink[at]!, cover / 255);
  }
}

/** How much ink covers each pixel: a bold outline, and finer lines inside it. */
export async function drawInk(
  { colours, shape, depth }: Subject,
  flat: Channels,
  lineWidth: number,
): Promise<Plane> {
  const free = rampPlane(depth, 0.97, 0.971);
  const creases = findCreases(colours, shape);
  const start = creaseStart(creases.strength, shape);
  const lines = withoutScribble([
    ...trace(findBorders(flat, shape), BORDER_PEN, free),
    ...trace(creases, { ...CREASE_PEN, start }, free).filter(goesSomewhere),
  ]);

  const strokes = lines.map(line => penStroke(line, lineWidth)).join('');
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${shape.width}"
    height="${shape.height}"><g transform="scale(0.1)">${strokes}</g></svg>`;
  const ink = rampPlane(depth, 0.95, 0.865);
  addStrokes(ink, await toBitmap(sharp(Buffer.from(drawing))));
  return ink;
}
