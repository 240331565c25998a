import { clamp } from '../../maths/numbers';
import type { Box, Outline, Point } from '../../maths/points';
import { blur } from '../../raster/blur';
import { coverageOf } from '../../raster/coverage';
import { createField, type Field } from '../../raster/field';

/** A soft rise in a surface, or with a negative height a hollow. */
export interface Bump {
  centre: Point;
  spread: Point;
  height: number;
}

/** A form is modelled on a grid about this many cells square, whatever its size. */
const GRID = 36;
/** In pixels. */
const CELLS = [2, 8] as const;
const SWEEPS = 18;
/** Over-relaxation: near the best for shapes some 22 cells wide. */
const OVERSHOOT = 1.7;
/** A body is about this deep for its width. */
const DEPTH = 0.85;
/** The unit vector towards the lamp: above, to the left and in front. */
const LAMP = { x: -0.38, y: -0.33, z: 0.864 };

/**
 * Blows the shape up like a cushion by solving Poisson's equation inside it.
 * The result is the square of the height, exact for a round limb.
 */
function inflate(inside: Float32Array, width: number): Float32Array {
  const squares = new Float32Array(inside.length);
  const cells: number[] = [];
  // In chessboard order no cell waits for the one before it.
  for (const parity of [0, 1]) {
    for (
      let row = width, y = 1;
      row < inside.length - width;
      row += width, y++
    ) {
      for (let at = row + ((y + parity) % 2); at < row + width; at += 2) {
        if (inside[at]! > 0) cells.push(at);
      }
    }
  }
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (let index = 0; index < cells.length; index++) {
      const at = cells[index]!;
      const around =
        squares[at + 1]! +
        squares[at - width]! +
        squares[at + width]! +
        2 +
        squares[at - 1]!;
      squares[at]! += OVERSHOOT * (inside[at]! * 0.25 * around - squares[at]!);
    }
  }
  return squares;
}

/** The height, in cells, that the bumps add. */
function emboss(field: Field, bumps: readonly Bump[]): Float32Array {
  const { data, width, height, box, cell } = field;
  const bell = (
    count: number,
    start: number,
    centre: number,
    spread: number,
  ): Float32Array =>
    new Float32Array(count).map((_, at) =>
      Math.exp(-(((start + (at + 0.5) * cell - centre) / spread) ** 2)),
    );
  for (const bump of bumps) {
    const across = bell(width, box.left, bump.centre[0], bump.spread[0]);
    bell(height, box.top, bump.centre[1], bump.spread[1]).forEach((down, y) => {
      for (let x = 0; down > 1e-3 && x < width; x++)
        data[y * width + x]! += (bump.height / cell) * down * across[x]!;
    });
  }
  return data;
}

/**
 * The light on a rounded form with this outline: 0 where it faces us, more
 * where it turns to the lamp, and down to about -1 where it turns away.
 */
export function lightOn(
  box: Box,
  form: readonly Outline[],
  bumps: readonly Bump[],
): Field {
  const cell = clamp(
    Math.round(Math.sqrt(box.width * box.height) / GRID),
    ...CELLS,
  );
  const inside = coverageOf(box, cell, form);
  const squares = inflate(inside.data, inside.width);
  const raised = emboss(createField(box, cell), bumps);
  const light = createField(box, cell);
  const { width } = light;
  for (let at = width; at < squares.length - width; at++) {
    if (inside.data[at] === 0) continue;
    const steepness = DEPTH / (4 * Math.sqrt(Math.max(0, squares[at]!) + 1));
    const slopeX =
      (squares[at + 1]! - squares[at - 1]!) * steepness +
      (raised[at + 1]! - raised[at - 1]!) / 2;
    const slopeY =
      (squares[at + width]! - squares[at - width]!) * steepness +
      (raised[at + width]! - raised[at - width]!) / 2;
    const facing =
      (LAMP.z - slopeX * LAMP.x - slopeY * LAMP.y) /
      Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    light.data[at] = (facing - LAMP.z) * inside.data[at]!;
  }
  // The cells on the edge and just past it take the light of those near them.
  const [nearby, weights] = [blur(light, 1).data, blur(inside, 1).data];
  for (let at = 0; at < weights.length; at++) {
    if (weights[at]! > 1e-3)
      light.data[at]! += ((1 - inside.data[at]!) * nearby[at]!) / weights[at]!;
  }
  return light;
}
