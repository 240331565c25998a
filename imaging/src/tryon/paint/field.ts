import type { Box } from '../../maths/points';
import { createPlane, type Plane } from '../../raster/plane';

/** Numbers over part of the picture, one for each `cell` pixels square. */
export interface Field extends Plane {
  box: Box;
  cell: number;
}

export function createField(box: Box, cell: number): Field {
  const size = {
    width: ((box.width / cell) | 0) + 3,
    height: ((box.height / cell) | 0) + 3,
  };
  return { ...createPlane(size), box, cell };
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
    line.set(data.subarray(first + from, first + to), from);
    return;
  }
  const step = 1 / cell;
  const row = Math.max(0, (y - box.top + 0.5) / cell - 0.5);
  const start = (row | 0) * width;
  const down = row - (row | 0);
  for (let x = from; x < to;) {
    const column = Math.max(0, (x - box.left + 0.5) * step - 0.5);
    const at = start + (column | 0);
    const left = data[at]! + (data[at + width]! - data[at]!) * down;
    const right =
      data[at + 1]! + (data[at + width + 1]! - data[at + 1]!) * down;
    for (
      let across = column - (column | 0);
      across < 1 && x < to;
      across += step
    ) {
      line[x++] = left + (right - left) * across;
    }
  }
}
