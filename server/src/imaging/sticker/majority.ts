import type { Channels } from '../raster/bitmap';
import { createPlane, type Size } from '../raster/plane';

export type Rgb = [red: number, green: number, blue: number];

const REACH = 3;

/**
 * Gives each pixel the paint that most of its neighbours chose. That removes
 * specks and rounds borders, and a close vote anti-aliases them.
 */
export function paintByMajority(
  choices: Uint8Array,
  paints: Rgb[],
  size: Size,
): Channels {
  const { width } = size;
  const [red, green, blue] = [
    createPlane(size),
    createPlane(size),
    createPlane(size),
  ];
  const votes = new Float32Array(paints.length);
  const corner = REACH * width + REACH;
  const otherCorner = REACH * width - REACH;

  function add(at: number, paint: Rgb, share: number): void {
    red.data[at]! += paint[0] * share;
    green.data[at]! += paint[1] * share;
    blue.data[at]! += paint[2] * share;
  }

  function vote(at: number): void {
    for (let down = -REACH; down <= REACH; down++) {
      for (let across = -REACH; across <= REACH; across++) {
        const nearness = 2 * REACH * REACH - down * down - across * across;
        votes[choices[at + down * width + across]!]! += nearness;
      }
    }
    let total = 0;
    for (let index = 0; index < votes.length; index++) {
      const cubed = votes[index]! * votes[index]! * votes[index]!;
      votes[index] = cubed * cubed;
      total += cubed * cubed;
    }
    for (let index = 0; index < votes.length; index++) {
      if (votes[index]! > 0) add(at, paints[index]!, votes[index]! / total);
      votes[index] = 0;
    }
  }

  for (let at = corner; at < choices.length - corner; at++) {
    const own = choices[at]!;
    const unanimous =
      choices[at - corner] === own &&
      choices[at + corner] === own &&
      choices[at - otherCorner] === own &&
      choices[at + otherCorner] === own;
    if (unanimous) add(at, paints[own]!, 1);
    else vote(at);
  }
  return [red, green, blue];
}
