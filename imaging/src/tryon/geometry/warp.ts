import type { Point } from '../../maths/points';

/** Fastens a point of the cloth to a place on the figure. */
export interface Pin {
  place: Point;
  cloth: Point;
}

/** Pins nearer than about this many pixels share the pull, and cannot tear. */
const SLACK = 12;

function bending(dx: number, dy: number): number {
  const squared = dx * dx + dy * dy;
  return squared > 0 ? squared * Math.log(squared) : 0;
}

/** Gauss-Jordan elimination, in place, on rows that end in their right-hand sides. */
function eliminate(rows: Float64Array[]): void {
  for (let column = 0; column < rows.length; column++) {
    let largest = column;
    for (let row = column + 1; row < rows.length; row++) {
      if (Math.abs(rows[row]![column]!) > Math.abs(rows[largest]![column]!))
        largest = row;
    }
    const lead = rows[largest]![column]!;
    const pivot = rows[largest]!.map(value => value / lead);
    rows[largest] = rows[column]!;
    rows[column] = pivot;
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[column]!;
      for (let at = column; factor !== 0 && at < row.length; at++)
        row[at]! -= factor * pivot[at]!;
    }
  }
}

/**
 * The smoothest map from places to cloth that honours the pins: a thin-plate
 * spline. It needs three pins that are not in one line.
 */
export function warpThrough(pins: readonly Pin[]): (place: Point) => Point {
  const xs = Float64Array.from(pins, pin => pin.place[0]);
  const ys = Float64Array.from(pins, pin => pin.place[1]);
  const rows = [
    ...pins.map(({ place: [x, y], cloth }, row) => [
      ...xs.map((other, column) =>
        row === column ? SLACK ** 2 : bending(x - other, y - ys[column]!),
      ),
      1,
      x,
      y,
      ...cloth,
    ]),
    ...[xs.map(() => 1), xs, ys].map(terms => [...terms, 0, 0, 0, 0, 0]),
  ].map(row => Float64Array.from(row));
  eliminate(rows);
  const across = Float64Array.from(rows, row => row.at(-2)!);
  const down = Float64Array.from(rows, row => row.at(-1)!);
  const count = pins.length;

  return ([x, y]) => {
    let u = across[count]! + across[count + 1]! * x + across[count + 2]! * y;
    let v = down[count]! + down[count + 1]! * x + down[count + 2]! * y;
    for (let pin = 0; pin < count; pin++) {
      const pull = bending(x - xs[pin]!, y - ys[pin]!);
      u += across[pin]! * pull;
      v += down[pin]! * pull;
    }
    return [u, v];
  };
}
