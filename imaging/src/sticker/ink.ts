import { range } from 'es-toolkit/math';
import sharp from 'sharp';

import { clamp, quantile, ramp } from '../maths/numbers';
import { centreOf, distance, type Point } from '../maths/points';
import { ALPHA, type Bitmap, packed, toBitmap } from '../raster/bitmap';
import { hex, mixed } from '../raster/colour';
import { type Plane, rampPlane } from '../raster/plane';

import { findBorders, findCreases } from './ridges';
import { samplesOf, type Subject } from './subject';
import { trace } from './trace';

const INK = hex('#141414');
/** Depths: the outline is about four pixels wide, and inner lines stop short of it. */
const OUTLINE = [0.95, 0.865] as const;
const FREE = [0.97, 0.971] as const;
/** Borders of colour are surer than creases, so may be shorter and stand out less. */
const BORDER_PEN = { start: 0.19, shortest: 20, prominence: 2.6 };
const CREASE_PEN = { shortest: 26, prominence: 3 };
const CREASE_START = { least: 0.0075, most: 0.08, overWeave: 5, share: 0.96 };

/** A crease must be among its cloth's strongest, and well above its weave. */
function creaseStart(strength: Plane, shape: Plane): number {
  const { least, most, overWeave, share } = CREASE_START;
  const strengths = samplesOf(strength, shape);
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
  return line.some(point => distance(line[0]!, point) > LEAST_SPAN);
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
    const own = middleOf(line);
    const near = middles.filter(at => distance(own, at) < SCRIBBLE.within);
    return near.length < SCRIBBLE.count;
  });
}

/** Every other point is enough for a curve this smooth. */
function calmed(line: Point[]): Point[] {
  return range(0, line.length, 2).map(index => {
    const reach = Math.min(3, index, line.length - 1 - index);
    return centreOf(line.slice(index - reach, index + reach + 1));
  });
}

/** The outline of a pen stroke that tapers at both ends, in tenths of a pixel. */
function penStroke(traced: Point[], width: number): string {
  const line = calmed(traced);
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

function addInk(
  page: Bitmap,
  { data: strokes }: Bitmap,
  { shape, depth }: Subject,
): void {
  const pixels = packed(page);
  for (let at = 0; at < pixels.length; at++) {
    if (shape.data[at] === 0) continue;
    const outline = 256 * ramp(depth.data[at]!, OUTLINE[0], OUTLINE[1]);
    const cover = Math.max(strokes[at * 4 + ALPHA]!, outline | 0);
    if (cover > 0) pixels[at] = mixed(pixels[at]!, INK, cover);
  }
}

/** Draws on the page: a bold outline, and finer lines inside it. */
export async function drawInk(
  page: Bitmap,
  subject: Subject,
  lineWidth: number,
): Promise<Bitmap> {
  const { colours, flat, shape, depth } = subject;
  const free = rampPlane(depth, ...FREE);
  const creases = findCreases(colours);
  const start = creaseStart(creases.strength, shape);
  const lines = withoutScribble([
    ...trace(findBorders(flat), BORDER_PEN, free),
    ...trace(creases, { ...CREASE_PEN, start }, free).filter(goesSomewhere),
  ]);

  const strokes = lines.map(line => penStroke(line, lineWidth)).join('');
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${shape.width}"
    height="${shape.height}"><g transform="scale(0.1)">${strokes}</g></svg>`;
  addInk(page, await toBitmap(sharp(Buffer.from(drawing))), subject);
  return page;
}
