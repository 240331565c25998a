import { type Range, spaced } from '../../maths/numbers';
import { type Box, boxOf, type Point, type Side } from '../../maths/points';
import {
  despeckled,
  polyline,
  type Profile,
  smoothed,
  tabled,
} from '../../maths/profile';
import { WholeBox } from '../../raster/field';
import { fillPart, findParts } from '../../raster/parts';
import { createPlane } from '../../raster/plane';

/** A part smaller than this share of the largest is no second shoe or half of a jacket. */
const SCRAP = 0.5;
const SEARCH_STEPS = 24;

type Test = (x: number, y: number) => boolean;
type Runs = [from: number, to: number][];

function runsIn(
  cells: Uint8Array,
  start: number,
  width: number,
  left: number,
): Runs {
  const runs: Runs = [];
  for (let x = 0; x < width; x++) {
    const from = x;
    while (x < width && cells[start + x] === 1) x++;
    if (x > from) runs.push([left + from, left + x - 1]);
  }
  return runs;
}

/** A shape on a coarse grid of whole-numbered points. */
export class Mask {
  /** The tight box round the points. */
  readonly box: Box;
  /** How many points there are. */
  readonly size: number;
  private readonly area: Box;
  private readonly cells: Uint8Array;
  private readonly rows: Runs[] = [];

  /** `cells` are ones and zeros, row by row. */
  constructor(area: Box, cells: Uint8Array) {
    this.area = new WholeBox(area);
    const { left, top, width, height } = this.area;
    this.cells = cells;
    const ends: Point[] = [];
    let size = 0;
    for (let y = 0; y < height; y++) {
      const runs = runsIn(this.cells, y * width, width, left);
      this.rows.push(runs);
      for (const run of runs) size += run[1] - run[0] + 1;
      if (runs.length > 0)
        ends.push([runs[0]![0], top + y], [runs.at(-1)![1], top + y]);
    }
    this.size = size;
    this.box = boxOf(ends);
  }

  /** The points that pass the test, row by row, on a grid of this spacing. */
  pointsWhere(test: Test, spacing = 1): Point[] {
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

  where(test: Test): Mask {
    const { left, top, width } = this.area;
    const cells = new Uint8Array(this.cells.length);
    for (let row = 0; row < this.rows.length; row++) {
      for (const run of this.rows[row]!) {
        for (let x = run[0]; x <= run[1]; x++)
          if (test(x, top + row)) cells[row * width + x - left] = 1;
      }
    }
    return new Mask(this.area, cells);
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
    const kept = createPlane(this.area);
    kept.data.set(this.cells);
    const parts = findParts(kept, Boolean);
    const least = (parts[0]?.pixels.length ?? 0) * SCRAP;
    const scraps = parts.filter(part => part.pixels.length <= least);
    if (scraps.length === 0) return this;
    for (const scrap of scraps) fillPart(kept, scrap, 0);
    return new Mask(this.area, new Uint8Array(kept.data));
  }

  /** A row's unbroken stretches, from left to right. */
  runsAt(y: number): Runs {
    return this.rows[Math.round(y) - this.area.top]?.slice() ?? [];
  }
}

const TRACE_STEPS = 40;

/** A measurement from 0 to 1 along an edge, without the mask's nicks and stray threads. */
export function traced(measure: Profile): Profile {
  const raw = spaced(0, 1, TRACE_STEPS + 1).map(measure);
  const even = smoothed(tabled(despeckled(raw, 3)), 2);
  return polyline(raw.map((_, step) => [step / TRACE_STEPS, even(step)]));
}
