import { range } from 'es-toolkit/math';

import { clamp, quantile, ramp } from '../maths/numbers';
import {
  centreOf,
  distance,
  type Outline,
  type Point,
  ribbon,
} from '../maths/points';
import { type Bitmap, packed } from '../raster/bitmap';
import { hex, mixed } from '../raster/colour';
import { coverageOf } from '../raster/coverage';
import { WholeBox } from '../raster/field';
import { type Plane, rampPlane } from '../raster/plane';

import { samplesOf } from './measure';
import { findBorders, findCreases } from './ridges';
import type { Surfaces } from './surfaces';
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

/** The outline of a pen stroke that tapers at both ends. */
function penStroke(traced: Point[], width: number): Outline {
  const line = calmed(traced);
  const last = line.length - 1;
  return ribbon(
    line,
    share => width * ramp(last * Math.min(share, 1 - share), -2, 4),
  );
}

function inkRow(
  pixels: Int32Array,
  y: number,
  { data: strokes, width: stride }: Plane,
  { shape: { data: covers, width }, depth: { data: depths } }: Surfaces,
): void {
  const { 0: none, 1: full } = OUTLINE;
  for (let x = 0, at = y * width; x < width; x++, at++) {
    if (covers[at] === 0) continue;
    const outline = depths[at]! < none ? ramp(depths[at]!, none, full) : 0;
    const cover = Math.max(strokes[y * stride + x]!, outline);
    if (cover > 0) pixels[at] = mixed(pixels[at]!, INK, (256 * cover) | 0);
  }
}

/** The borders of colour and the creases that are worth a line. */
export function findLines({
  colours,
  flat,
  shape,
  depth,
}: Surfaces): Point[][] {
  const free = rampPlane(depth, ...FREE);
  const creases = findCreases(colours);
  const start = creaseStart(creases.strength, shape);
  return withoutScribble([
    ...trace(findBorders(flat), BORDER_PEN, free),
    ...trace(creases, { ...CREASE_PEN, start }, free).filter(goesSomewhere),
  ]);
}

/** Draws on the page: a bold outline, and finer lines inside it. */
export function drawInk(
  page: Bitmap,
  subject: Surfaces & { lines(): Point[][] },
  lineWidth: number,
): Bitmap {
  const strokes = subject.lines().map(line => penStroke(line, lineWidth));
  const [pixels, cover] = [
    packed(page),
    coverageOf(new WholeBox(page), 1, strokes),
  ];
  for (let y = 0; y < page.height; y++) inkRow(pixels, y, cover, subject);
  return page;
}
