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
    const pivot = rows[largest]!;
    const lead = pivot[column]!;
    for (let at = column; at < pivot.length; at++) pivot[at]! /= lead;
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
  const count = pins.length;
  const xs = new Float64Array(pins.map(pin => pin.place[0]));
  const ys = new Float64Array(pins.map(pin => pin.place[1]));
  const rows = pins.map(({ place: { 0: x, 1: y }, cloth }, own) => {
    const row = new Float64Array(count + 5);
    for (let pin = 0; pin < count; pin++)
      row[pin] = pin === own ? SLACK ** 2 : bending(x - xs[pin]!, y - ys[pin]!);
    row.set([1, x, y, cloth[0], cloth[1]], count);
    return row;
  });
  for (const terms of [xs.map(() => 1), xs, ys]) {
    rows.push(new Float64Array(count + 5));
    rows.at(-1)!.set(terms);
  }
  eliminate(rows);
  const across = new Float64Array(rows.map(row => row[count + 3]!));
  const down = new Float64Array(rows.map(row => row[count + 4]!));

  return ({ 0: x, 1: y }) => {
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
