import { type Bitmap, createBitmap, packed } from '../raster/bitmap';
import { mixed, type Packed } from '../raster/colour';
import type { Plane } from '../raster/plane';

const REACH = 2;

/** Nearer neighbours count for more. */
function countVotes(
  votes: Int32Array,
  choices: Uint8Array,
  at: number,
  width: number,
): void {
  for (let down = -REACH; down <= REACH; down++) {
    const middle = at + down * width;
    const nearness = 2 * REACH * REACH - down * down;
    for (let across = -REACH; across <= REACH; across++) {
      votes[choices[middle + across]!]! += nearness - across * across;
    }
  }
}

function isUnanimous(choices: Uint8Array, at: number, width: number): boolean {
  const own = choices[at];
  const above = at - REACH * width;
  const below = at + REACH * width;
  return (
    choices[above - REACH] === own &&
    choices[above + REACH] === own &&
    choices[below - REACH] === own &&
    choices[below + REACH] === own
  );
}

/** A running mean that favours the most voted for. It leaves the votes at 0. */
function blend(votes: Int32Array, paints: Int32Array): Packed {
  let [colour, total] = [0, 0];
  for (let index = 0; index < votes.length; index++) {
    const count = votes[index]!;
    if (count === 0) continue;
    votes[index] = 0;
    const cubed = count * count * count;
    total += cubed * cubed;
    colour = mixed(colour, paints[index]!, ((256 * cubed * cubed) / total) | 0);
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
