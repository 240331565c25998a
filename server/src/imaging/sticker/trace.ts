import { blur } from '../raster/blur';
import { type Plane, sample } from '../raster/plane';

import type { Ridges } from './ridges';

export type Point = [x: number, y: number];

export interface Pen {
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
/** A line this long is a stripe or a seam, however busy the cloth. */
const LONG = 70;
const MOST_STEPS = 500;

function claim(free: Plane, line: Point[]): void {
  for (const [x, y] of line) {
    for (let row = -SPACING; row <= SPACING; row++) {
      const reach = Math.round(Math.sqrt(SPACING ** 2 - row ** 2));
      const middle = (Math.round(y) + row) * free.width + Math.round(x);
      free.data.fill(0, middle - reach, middle + reach + 1);
    }
  }
}

/**
 * Follows ridges as a pen would, strongest first, and only where `free` is 1.
 * Each line takes its surroundings out of `free`.
 */
export function trace(ridges: Ridges, pen: Pen, free: Plane): Point[][] {
  const { strength } = ridges;
  const { data, width } = strength;
  const cosine = blur(ridges.cosine, 1);
  const sine = blur(ridges.sine, 1);
  const busyness = blur(strength, 12);

  function follow([x, y]: Point, way: 1 | -1): Point[] {
    const points: Point[] = [];
    const [startX, startY] = [x, y];
    let [headingX, headingY] = [0, 0];
    while (points.length < MOST_STEPS) {
      const angle = Math.atan2(sample(sine, x, y), sample(cosine, x, y)) / 2;
      const [acrossX, acrossY] = [Math.cos(angle), Math.sin(angle)];
      const onward = headingY * acrossX - headingX * acrossY || way;
      if (Math.abs(onward) < SHARPEST_BEND) break;
      headingX = -acrossY * Math.sign(onward);
      headingY = acrossX * Math.sign(onward);

      const left = sample(strength, x - acrossX, y - acrossY);
      const right = sample(strength, x + acrossX, y + acrossY);
      const towardsCrest = (1.5 * (right - left)) / (right + left + 1e-9);
      x += headingX * STEP + acrossX * towardsCrest;
      y += headingY * STEP + acrossY * towardsCrest;
      if (sample(strength, x, y) < pen.start * FADE) break;
      if (sample(free, x, y) < 0.5) break;
      points.push([x, y]);
      if (points.length > 4 && Math.hypot(x - startX, y - startY) < STEP) break;
    }
    return points;
  }

  function worthDrawing(line: Point[]): boolean {
    const length = line.length * STEP;
    if (length < pen.shortest) return false;
    const along = (plane: Plane): number =>
      line.reduce((sum, [x, y]) => sum + sample(plane, x, y), 0);
    return length > LONG || along(strength) > pen.prominence * along(busyness);
  }

  const peaks = [];
  for (let at = width; at < data.length - width; at++) {
    const value = data[at]!;
    if (value < pen.start || !free.data[at]) continue;
    const around = [at - 1, at + 1, at - width, at + width];
    if (around.every(neighbour => data[neighbour]! <= value)) peaks.push(at);
  }

  const lines = [];
  for (const at of peaks.sort((one, other) => data[other]! - data[one]!)) {
    if (!free.data[at]) continue;
    const peak: Point = [at % width, Math.floor(at / width)];
    const line = [...follow(peak, -1).reverse(), peak, ...follow(peak, 1)];
    if (!worthDrawing(line)) continue;
    claim(free, line);
    lines.push(line);
  }
  return lines;
}
