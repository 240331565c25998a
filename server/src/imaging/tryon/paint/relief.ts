import type { Point } from '../geometry/points';

import { Field } from './field';

/** A soft rise in a surface, or with a negative height a hollow. */
export interface Bump {
  centre: Point;
  spread: Point;
  height: number;
}

const CELL = 3;
const SWEEPS = 70;
/** Over-relaxation: near the best for shapes some 60 cells wide. */
const OVERSHOOT = 1.88;
/** A body is about this deep for its width. */
const DEPTH = 0.8;
/** The unit vector towards the lamp: above, to the left and in front. */
const LAMP = { x: -0.38, y: -0.33, z: 0.864 };

/**
 * Blows the shape up like a cushion by solving Poisson's equation inside it.
 * The result is the square of the height, exact for a round limb.
 */
function inflate({ values: inside, columns, box }: Field): Float32Array {
  const { values } = new Field(box, CELL);
  const cells: number[] = [];
  for (let at = columns; at < inside.length - columns; at++) {
    if (inside[at]! > 0) cells.push(at);
  }
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (let index = 0; index < cells.length; index++) {
      const at = cells[index]!;
      const around =
        values[at - 1]! +
        values[at + 1]! +
        values[at - columns]! +
        values[at + columns]!;
      values[at]! +=
        OVERSHOOT * ((inside[at]! * (around + 2)) / 4 - values[at]!);
    }
  }
  return values;
}

/**
 * The light on a rounded form with this coverage: 0 where it faces us, more
 * where it turns to the lamp, and down to about -1 where it turns away.
 */
export function lightOn(coverage: Field, bumps: readonly Bump[]): Field {
  const inside = coverage.coarsened(CELL);
  const squares = inflate(inside);
  const light = new Field(coverage.box, CELL);
  const { columns, box } = light;
  for (let at = columns; at < squares.length - columns; at++) {
    if (inside.values[at] === 0) continue;
    const steepness = DEPTH / (4 * Math.sqrt(Math.max(0, squares[at]!) + 1));
    let slopeX = (squares[at + 1]! - squares[at - 1]!) * steepness;
    let slopeY = (squares[at + columns]! - squares[at - columns]!) * steepness;
    const x = box.left + ((at % columns) + 0.5) * CELL;
    const y = box.top + (Math.floor(at / columns) + 0.5) * CELL;
    for (const { centre, spread, height } of bumps) {
      const across = (x - centre[0]) / spread[0];
      const down = (y - centre[1]) / spread[1];
      const away = across * across + down * down;
      if (away > 6) continue;
      const fall = 2 * height * Math.exp(-away);
      slopeX -= (fall * across) / spread[0];
      slopeY -= (fall * down) / spread[1];
    }
    const facing =
      (LAMP.z - slopeX * LAMP.x - slopeY * LAMP.y) /
      Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    light.values[at] = (facing - LAMP.z) * inside.values[at]!;
  }
  // Dividing one blur by the other carries the light just past the edge.
  light.blur(1);
  inside.blur(1).values.forEach((weight, at) => {
    if (weight > 0) light.values[at]! /= weight;
  });
  return light;
}
