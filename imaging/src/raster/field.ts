import type { Box, Size } from '../maths/points';

import type { Plane } from './plane';
import type { Scratch } from './scratch';

/** Numbers over part of the picture, one for each `cell` pixels square. */
export interface Field extends Plane {
  box: Box;
  cell: number;
}

/** A stretch of one row. */
export interface Run {
  y: number;
  from: number;
  to: number;
}

/** A box in whole pixels. As a class it shares no layout with fractional ones, so V8 counts it in integers. */
export class WholeBox implements Box {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;

  constructor({ left = 0, top = 0, width, height }: Size & Partial<Box>) {
    this.left = left | 0;
    this.top = top | 0;
    this.width = width | 0;
    this.height = height | 0;
  }
}

export function createField(
  box: Box,
  cell: number,
  scratch?: Scratch<Float32Array>,
): Field {
  const width = ((box.width / cell) | 0) + 3;
  const height = ((box.height / cell) | 0) + 3;
  return {
    box: new WholeBox(box),
    cell: cell | 0,
    width,
    height,
    data: scratch?.take(width * height) ?? new Float32Array(width * height),
  };
}

/** Fills `line`, from `from` up to `to`, with the values along a row of the picture. */
export function readRow(
  { data, width, box, cell }: Field,
  y: number,
  from: number,
  to: number,
  line: Float32Array,
): void {
  if (cell === 1) {
    const first = (y - box.top) * width - box.left;
    for (let x = from; x < to; x++) line[x] = data[first + x]!;
    return;
  }
  const step = 1 / cell;
  const row = Math.max(0, (y - box.top + 0.5) * step - 0.5);
  const down = row - (row | 0);
  const column = (from - box.left + 0.5) * step - 0.5;
  let at = (row | 0) * width + (column | 0);
  let across = column - (column | 0);
  let left = data[at]! + (data[at + width]! - data[at]!) * down;
  for (let x = from; x < to; across--) {
    at++;
    const right = data[at]! + (data[at + width]! - data[at]!) * down;
    for (; across < 1 && x < to; across += step)
      line[x++] = left + (right - left) * across;
    left = right;
  }
}

/**
 * The squares between four cells in which a field takes values between `least`
 * and `most`. Each is named by the cell at its top left.
 */
export function stretchesOf(
  { data, width, height }: Field,
  least: number,
  most: number,
): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height - 1; y++) {
    let from = -1;
    for (let x = 0, at = y * width; x < width - 1; x++, at++) {
      const sum =
        data[at]! + data[at + 1]! + data[at + width]! + data[at + width + 1]!;
      const isBetween = sum > 4 * least && sum < 4 * most && x < width - 2;
      if (isBetween && from < 0) from = x;
      if (isBetween || from < 0) continue;
      runs.push({ y, from, to: x });
      from = -1;
    }
  }
  return runs;
}
