import { type Bitmap, createBitmap, packed } from '../raster/bitmap';
import { mixed, type Packed } from '../raster/colour';
import type { Plane } from '../raster/plane';

const REACH = 2;

/** One each from the thirteen pixels within reach. */
function countVotes(
  votes: Int32Array,
  choices: Uint8Array,
  at: number,
  width: number,
): void {
  for (let row = at - width; row <= at + width; row += width) {
    votes[choices[row - 1]!]!++;
    votes[choices[row]!]!++;
    votes[choices[row + 1]!]!++;
  }
  votes[choices[at - REACH]!]!++;
  votes[choices[at + REACH]!]!++;
  votes[choices[at - REACH * width]!]!++;
  votes[choices[at + REACH * width]!]!++;
}

function isUnanimous(choices: Uint8Array, at: number, width: number): boolean {
  const own = choices[at];
  return (
    choices[at - REACH] === own &&
    choices[at + REACH] === own &&
    choices[at - REACH * width] === own &&
    choices[at + REACH * width] === own
  );
}

/** A running mean that favours the most voted for. It leaves the votes at 0. */
function blend(votes: Int32Array, paints: Int32Array): Packed {
  let [colour, total] = [0, 0];
  for (let index = 0; index < votes.length; index++) {
    const count = votes[index]!;
    if (count === 0) continue;
    votes[index] = 0;
    const weight = count * count * count * count;
    total += weight;
    colour = mixed(colour, paints[index]!, ((256 * weight) / total) | 0);
  }
  return colour;
}

/**
 * Gives each pixel of a shape the paint that most of its neighbours chose. That
 * removes specks and rounds borders, and a close vote anti-aliases them.
 */
export function paintByMajority(
  choices: Uint8Array,
  paints: Int32Array,
  shape: Plane,
): Bitmap {
  const { data: cover, width } = shape;
  const painted = createBitmap(shape);
  const pixels = packed(painted);
  const votes = new Int32Array(paints.length);
  for (let at = 0; at < choices.length; at++) {
    if (cover[at] === 0 || isUnanimous(choices, at, width)) {
      pixels[at] = paints[choices[at]!]!;
    } else {
      countVotes(votes, choices, at, width);
      pixels[at] = blend(votes, paints);
    }
  }
  return painted;
}
