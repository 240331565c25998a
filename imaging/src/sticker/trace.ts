import { median, quantile } from '../maths/numbers';
import { between, distance, type Point, turned } from '../maths/points';
import { isSolid, type Plane, sample } from '../raster/plane';

import type { Ridges } from './ridges';
import { sampleHalf } from './scale';

interface Pen {
  /** A line starts only where the ridge is this strong. */
  start: number;
  /** In pixels. Anything shorter is speckle. */
  shortest: number;
  /** How far above its surroundings a short line must stand. */
  prominence: number;
}

const STEP = 1.5;
/** A line goes on while the ridge keeps this share of its starting strength. */
const FADE = 0.35;
/** The cosine of the sharpest bend in one step. */
const SHARPEST_BEND = 0.8;
/** No two lines come closer than this, so a seam is not drawn three times. */
const SPACING = 5;
/** A line this long and calm is a stripe or a seam, however busy the cloth. */
const LONG = 70;
const CALM = 0.45;
const MOST_STEPS = 500;
/** A sunflower spiral of places from which a line's surroundings are judged. */
const SURROUNDINGS = Array.from({ length: 96 }, (_, index) =>
  turned([2 * Math.sqrt(index), 0], 2.4 * index),
);

/** In pixels: how far a line usually strays from between its near neighbours. */
function wavering(line: Point[]): number {
  const strays = line
    .slice(4, -4)
    .map((point, at) =>
      distance(point, between(line[at]!, line[at + 8]!, 0.5)),
    );
  return median(strays);
}

function findPeaks({ data, width }: Plane, least: number): number[] {
  const peaks = [];
  for (let at = width; at < data.length - width; at++) {
    const value = data[at]!;
    if (value < least || value < data[at - 1]! || value < data[at + 1]!)
      continue;
    if (value >= data[at - width]! && value >= data[at + width]!)
      peaks.push(at);
  }
  return peaks;
}

function claim(free: Plane, line: Point[]): void {
  const { data, width } = free;
  for (const { 0: x, 1: y } of line) {
    for (let row = -SPACING; row <= SPACING; row++) {
      const reach = Math.round(Math.sqrt(SPACING * SPACING - row * row));
      const middle = (Math.round(y) + row) * width + Math.round(x);
      for (let at = middle - reach; at <= middle + reach; at++) data[at] = 0;
    }
  }
}

function follow(
  { strength, cosine, sine }: Ridges,
  pen: Pen,
  free: Plane,
  start: Point,
  way: 1 | -1,
): Point[] {
  const points: Point[] = [];
  let { 0: x, 1: y } = start;
  let headingX = 0;
  let headingY = 0;
  while (points.length < MOST_STEPS) {
    const angle =
      Math.atan2(sampleHalf(sine, x, y), sampleHalf(cosine, x, y)) / 2;
    const acrossX = Math.cos(angle);
    const acrossY = Math.sin(angle);
    const onward = headingY * acrossX - headingX * acrossY || way;
    if (Math.abs(onward) < SHARPEST_BEND) break;
    headingX = -acrossY * Math.sign(onward);
    headingY = acrossX * Math.sign(onward);

    const left = sampleHalf(strength, x - acrossX, y - acrossY);
    const right = sampleHalf(strength, x + acrossX, y + acrossY);
    const towardsCrest = (1.5 * (right - left)) / (right + left + 1e-9);
    x += headingX * STEP + acrossX * towardsCrest;
    y += headingY * STEP + acrossY * towardsCrest;
    if (sampleHalf(strength, x, y) < pen.start * FADE) break;
    if (!isSolid(sample(free, x, y))) break;
    points.push([x, y]);
    if (points.length > 4 && distance(start, [x, y]) < STEP) break;
  }
  return points;
}

function worthDrawing(line: Point[], strength: Plane, pen: Pen): boolean {
  const length = line.length * STEP;
  if (length < pen.shortest) return false;
  if (length > LONG && wavering(line) < CALM) return true;
  const along = line.map(({ 0: x, 1: y }) => sampleHalf(strength, x, y));
  const [middleX, middleY] = line[line.length >> 1]!;
  const around = SURROUNDINGS.map(({ 0: x, 1: y }) =>
    sampleHalf(strength, middleX + x, middleY + y),
  );
  // The line itself fills about a quarter of its surroundings.
  return median(along) > pen.prominence * quantile(around, 0.7);
}

/**
 * Follows ridges as a pen would, strongest first, and only where `free` is 1.
 * Each line takes its surroundings out of `free`.
 */
export function trace(ridges: Ridges, pen: Pen, free: Plane): Point[][] {
  const { strength } = ridges;
  const { data, width } = strength;

  const lines = [];
  const peaks = findPeaks(strength, pen.start);
  for (const at of peaks.sort((one, other) => data[other]! - data[one]!)) {
    const peak: Point = [
      2 * (at % width) + 0.5,
      2 * Math.floor(at / width) + 0.5,
    ];
    if (!isSolid(sample(free, peak[0], peak[1]))) continue;
    const line = [
      ...follow(ridges, pen, free, peak, -1).reverse(),
      peak,
      ...follow(ridges, pen, free, peak, 1),
    ];
    if (!worthDrawing(line, strength, pen)) continue;
    claim(free, line);
    lines.push(line);
  }
  return lines;
}
