import type { Box } from '../maths/points';

import type { Plane } from './plane';

/** Numbers over part of the picture, one for each `cell` pixels square. */
export interface Field extends Plane {
  box: Box;
  cell: number;
}

export function createField(box: Box, cell: number): Field {
  const width = ((box.width / cell) | 0) + 3;
  const height = ((box.height / cell) | 0) + 3;
  return {
    box,
    cell: cell | 0,
    width,
    height,
    data: new Float32Array(width * height),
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
  const column = Math.max(0, (from - box.left + 0.5) * step - 0.5);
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
