import { findParts } from '../../raster/parts';
import {
  median,
  type Profile,
  smoothed,
  spaced,
  tabled,
} from '../geometry/numbers';
import { type Box, boxOf, type Point, type Side } from '../geometry/points';

/** A shape on a coarse grid of whole-numbered points. */
export class Mask {
  readonly points: Point[] = [];
  /** The tight box round the points. */
  readonly box: Box;
  private readonly cells: Uint8Array;

  constructor(
    private readonly area: Box,
    inside: (x: number, y: number) => boolean,
  ) {
    this.cells = new Uint8Array(area.width * area.height);
    for (let y = area.top, at = 0; y < area.top + area.height; y++) {
      for (let x = area.left; x < area.left + area.width; x++, at++) {
        if (!inside(x, y)) continue;
        this.cells[at] = 1;
        this.points.push([x, y]);
      }
    }
    this.box = boxOf(this.points);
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
    const { left, width } = this.box;
    const limit = side === 1 ? left + width : -left;
    for (let reach = limit; reach >= limit - width; reach--) {
      if (this.has(side * reach, y)) return reach;
    }
    return 0;
  }

  /** The parts that do not touch each other, largest first. */
  shapes(): Point[][] {
    const { left, top, width } = this.area;
    return findParts(
      { ...this.area, data: Float32Array.from(this.cells) },
      Boolean,
    ).map(({ pixels }) =>
      Array.from(pixels, (at): Point => [
        left + (at % width),
        top + Math.floor(at / width),
      ]),
    );
  }

  /** A row's unbroken stretches, from left to right. */
  runsAt(y: number): [from: number, to: number][] {
    const runs: [number, number][] = [];
    for (let x = this.box.left; x <= this.box.left + this.box.width; x++) {
      if (!this.has(x, y)) continue;
      if (this.has(x - 1, y)) runs.at(-1)![1] = x;
      else runs.push([x, x]);
    }
    return runs;
  }
}

const TRACE_STEPS = 40;

/** A measurement from 0 to 1 along an edge, without the mask's nicks and stray threads. */
export function traced(measure: Profile): Profile {
  const raw = spaced(0, 1, TRACE_STEPS + 1).map(measure);
  const clean = tabled(
    raw.map((_, step) => median(raw.slice(Math.max(0, step - 3), step + 4))),
  );
  const even = smoothed(clean, 2);
  return share => even(share * TRACE_STEPS);
}
