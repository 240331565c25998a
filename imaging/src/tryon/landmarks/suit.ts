import type { Mask } from '../cloth/mask';

/** A jacket's length, in widths of its photo: with its sleeves out, and hanging. */
const JACKET = { shortest: 0.9, longest: 1.5 };
/** Trousers are narrower than this share of the jacket and its sleeves. */
const TROUSERS = 0.75;

/** A suit's jacket. Any trousers in its photo hang below the cuffs. */
export function jacketOf(suit: Mask): Mask {
  const { width } = suit.box;
  const isTrousers = (y: number): boolean =>
    suit.reachAt(-1, y) + suit.reachAt(1, y) < TROUSERS * width;
  let hem = Math.round(suit.top + JACKET.shortest * width);
  while (hem < suit.top + JACKET.longest * width && !isTrousers(hem)) hem++;
  return suit.where((_, y) => y <= hem);
}
