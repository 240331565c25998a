import { type Range, spaced } from '../../maths/numbers';
import { type Box, boxOf, type Point, type Side } from '../../maths/points';
import {
  despeckled,
  polyline,
  type Profile,
  smoothed,
  tabled,
} from '../../maths/profile';
import { fillPart, findParts } from '../../raster/parts';
import { createPlane } from '../../raster/plane';

/** A part smaller than this share of the largest is no second shoe or half of a jacket. */
const SCRAP = 0.5;
const SEARCH_STEPS = 24;

/** A shape on a coarse grid of whole-numbered points. */
export class Mask {
  /** The tight box round the points. */
  readonly box: Box;
  /** How many points there are. */
  readonly size: number;
  private readonly cells: Uint8Array;

  constructor(
    private readonly area: Box,
    inside: (x: number, y: number) => boolean,
  ) {
    const { left, top, width, height } = area;
    const cells = new Uint8Array(width * height);
    const ends: Point[] = [];
    let size = 0;
    for (let y = 0; y < height; y++) {
      const row = cells.subarray(y * width, (y + 1) * width);
      for (let x = 0; x < width; x++)
        size += row[x] = inside(left + x, top + y) ? 1 : 0;
      if (row.includes(1))
        ends.push(
          [left + row.indexOf(1), top + y],
          [left + row.lastIndexOf(1), top + y],
        );
    }
    this.cells = cells;
    this.size = size;
    this.box = boxOf(ends);
  }

  /** The points that pass the test, row by row, on a grid of this spacing. */
  pointsWhere(test: (x: number, y: number) => boolean, spacing = 1): Point[] {
    const { left, width } = this.box;
    const points: Point[] = [];
    for (let y = this.top; y <= this.bottom; y += spacing) {
      for (let x = left; x <= left + width; x += spacing) {
        if (this.has(x, y) && test(x, y)) points.push([x, y]);
      }
    }
    return points;
  }

  /** Both ends of each unbroken stretch between two fractions of the way down. */
  rim(from: number, to: number): Point[] {
    const points: Point[] = [];
    for (let y = Math.ceil(this.level(from)); y <= this.level(to); y++) {
      for (const [start, end] of this.runsAt(y))
        points.push([start, y], [end, y]);
    }
    return points;
  }

  get top(): number {
    return this.box.top;
  }

  get bottom(): number {
    return this.box.top + this.box.height;
  }

  /** The level that is this fraction of the way down. */
  level(share: number): number {
    return this.top + this.box.height * share;
  }

  /** Levels to search, between two fractions of the way down. */
  levels([from, to]: Range): number[] {
    return spaced(this.level(from), this.level(to), SEARCH_STEPS);
  }

  where(test: (x: number, y: number) => boolean): Mask {
    return new Mask(this.area, (x, y) => this.has(x, y) && test(x, y));
  }

  has(x: number, y: number): boolean {
    const { left, top, width, height } = this.area;
    const column = x - left + 0.5;
    const row = y - top + 0.5;
    if (column < 0 || row < 0 || column >= width || row >= height) return false;
    return this.cells[((row | 0) * width + column) | 0] === 1;
  }

  /** The highest point of a column; the bottom of the shape if it is empty. */
  topAt(x: number): number {
    let y = this.top;
    while (y < this.bottom && !this.has(x, y)) y++;
    return y;
  }

  bottomAt(x: number): number {
    let y = this.bottom;
    while (y > this.top && !this.has(x, y)) y--;
    return y;
  }

  /** How far to one side of x = 0 a row's last point lies. */
  reachAt(side: Side, y: number): number {
    const runs = this.runsAt(y);
    return side === 1 ? (runs.at(-1)?.[1] ?? 0) : -(runs[0]?.[0] ?? 0);
  }

  /** Without scraps of floor that a cut-out kept. */
  withoutScraps(): Mask {
    const { left, top, width } = this.area;
    const kept = createPlane(this.area);
    kept.data.set(this.cells);
    const parts = findParts(kept, Boolean);
    const least = (parts[0]?.pixels.length ?? 0) * SCRAP;
    const scraps = parts.filter(part => part.pixels.length <= least);
    if (scraps.length === 0) return this;
    for (const scrap of scraps) fillPart(kept, scrap, 0);
    return this.where((x, y) => kept.data[(y - top) * width + x - left] === 1);
  }

  /** A row's unbroken stretches, from left to right. */
  runsAt(y: number): [from: number, to: number][] {
    const { left, top, width } = this.area;
    const start = (Math.round(y) - top) * width;
    const row =
      start < 0 ? new Uint8Array() : this.cells.subarray(start, start + width);
    const runs: [number, number][] = [];
    for (let from = row.indexOf(1); from >= 0;) {
      const gap = row.indexOf(0, from);
      const end = gap < 0 ? width : gap;
      runs.push([left + from, left + end - 1]);
      from = row.indexOf(1, end);
    }
    return runs;
  }
}

const TRACE_STEPS = 40;

/** A measurement from 0 to 1 along an edge, without the mask's nicks and stray threads. */
export function traced(measure: Profile): Profile {
  const raw = spaced(0, 1, TRACE_STEPS + 1).map(measure);
  const even = smoothed(tabled(despeckled(raw, 3)), 2);
  return polyline(raw.map((_, step) => [step / TRACE_STEPS, even(step)]));
}
