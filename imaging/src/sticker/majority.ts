import { lerp } from '../maths/numbers';
import { type Channels, channels } from '../raster/bitmap';
import { createPlane, type Plane } from '../raster/plane';

export type Rgb = [red: number, green: number, blue: number];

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

/**
 * Gives each pixel of a shape the paint that most of its neighbours chose. That
 * removes specks and rounds borders, and a close vote anti-aliases them.
 */
export function paintByMajority(
  choices: Uint8Array,
  paints: Rgb[],
  shape: Plane,
): Channels {
  const { data: cover, width } = shape;
  const painted = channels(() => createPlane(shape));
  const [{ data: red }, { data: green }, { data: blue }] = painted;
  const palette = Float32Array.from(paints.flat());
  const votes = new Int32Array(paints.length);

  for (let at = 0; at < choices.length; at++) {
    const own = 3 * choices[at]!;
    red[at] = palette[own]!;
    green[at] = palette[own + 1]!;
    blue[at] = palette[own + 2]!;
    if (cover[at] === 0 || isUnanimous(choices, at, width)) continue;

    countVotes(votes, choices, at, width);
    let total = 0;
    for (let index = 0; index < votes.length; index++) {
      const count = votes[index]!;
      if (count === 0) continue;
      votes[index] = 0;
      const cubed = count * count * count;
      total += cubed * cubed;
      // A running mean, so the first paint replaces the pixel's own.
      const share = (cubed * cubed) / total;
      red[at] = lerp(red[at]!, palette[3 * index]!, share);
      green[at] = lerp(green[at]!, palette[3 * index + 1]!, share);
      blue[at] = lerp(blue[at]!, palette[3 * index + 2]!, share);
    }
  }
  return painted;
}
