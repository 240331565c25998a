import type { Box } from '../geometry/points';

/** Numbers over part of the picture, one for each `cell` pixels square. */
export class Field {
  readonly columns: number;
  readonly rows: number;
  readonly values: Float32Array;

  constructor(
    readonly box: Box,
    readonly cell: number,
  ) {
    this.columns = Math.ceil(box.width / cell) + 1;
    this.rows = Math.ceil(box.height / cell) + 1;
    this.values = new Float32Array(this.columns * this.rows);
  }

  /** Fills `line` with the values along one row of the box's pixels. */
  readLine(y: number, line: Float32Array): void {
    const { values, columns, cell } = this;
    const row = Math.max(0, (y + 0.5) / cell - 0.5);
    const start = Math.floor(row) * columns;
    const down = row % 1;
    for (let x = 0; x < line.length; x++) {
      const column = Math.max(0, (x + 0.5) / cell - 0.5);
      const at = start + (column | 0);
      const left = values[at]! + (values[at + columns]! - values[at]!) * down;
      const right =
        values[at + 1]! + (values[at + columns + 1]! - values[at + 1]!) * down;
      line[x] = left + (right - left) * (column - (column | 0));
    }
  }

  /** Averages a field of single pixels into larger cells. */
  coarsened(cell: number): Field {
    const coarse = new Field(this.box, cell);
    const share = 1 / (cell * cell);
    for (let y = 0; y < this.box.height; y++) {
      const [from, to] = [
        y * this.columns,
        Math.floor(y / cell) * coarse.columns,
      ];
      for (let x = 0; x < this.box.width; x++) {
        coarse.values[to + ((x / cell) | 0)]! += this.values[from + x]! * share;
      }
    }
    return coarse;
  }

  /** Softens the field in place. Its border must be empty, or rows bleed into each other. */
  blur(passes: number): this {
    const { values } = this;
    for (let pass = 0; pass < passes * 2; pass++) {
      const step = pass % 2 ? 1 : this.columns;
      const before = values.slice();
      for (let at = step; at < values.length - step; at++) {
        values[at] =
          (before[at - step]! + before[at]! + before[at + step]!) / 3;
      }
    }
    return this;
  }
}
