import { mean, spaced } from '../../maths/numbers';
import type { Point } from '../../maths/points';
import { brightnessOf, type Packed } from '../../raster/colour';
import type { Cloth } from '../cloth/cloth';
import { dabberOf, meanColour, unlikeness } from '../cloth/colours';

/** In chests below the neck: the rows that are read. The inside ends above the last few. */
const DEPTHS = spaced(0, 1.5, 51);
const CLEAR_BELOW = 5;
/** In chests: where its middle may be, how far from that is still inside, and what is not. */
const ACROSS = {
  middles: [-0.08, 0, 0.08],
  within: [-0.04, 0.04],
  beyond: spaced(0.26, 0.5, 5),
};
/** How unlike the cloth the inside is, and more than any shadow. */
const UNLIKE = { cloth: 1.8, shadow: 3 };
/** A label is paler than the cloth or far darker, and within so many chests of the neck. A lining fills this share of its rows. */
const LABEL_DEPTH = 0.55;
const LINED = 0.6;

/**
 * How many chests below the back of the neck a maker's label or a lining
 * shows, or 0. A zip or a row of buttons goes on down, and a print is broader.
 */
export function findInside(
  cloth: Cloth,
  [middle, level]: Point,
  chest: number,
): number {
  const dab = dabberOf(cloth, 1 / 2);
  const rows = DEPTHS.map(depth => {
    const y = level + depth * chest;
    const at = (out: number): Packed => dab([middle + out * chest, y]);
    const beside = [-1, 1].map(side =>
      meanColour(ACROSS.beyond.map(out => at(side * out))),
    );
    const showsAny = (
      test: (colour: Packed, other: Packed) => boolean,
    ): boolean =>
      cloth.mask.has(middle, y) &&
      ACROSS.middles.some(shift =>
        ACROSS.within
          .map(out => at(shift + out))
          .every(colour =>
            beside.every(
              other =>
                unlikeness(colour, other) > UNLIKE.cloth && test(colour, other),
            ),
          ),
      );
    return {
      isOdd: showsAny(() => true),
      isBold: showsAny(
        (colour, other) =>
          brightnessOf(colour) > brightnessOf(other) ||
          unlikeness(colour, other) > UNLIKE.shadow,
      ),
    };
  });
  const oddShare = (from: number, to?: number): number =>
    mean(rows.slice(from, to).map(({ isOdd }) => Number(isOdd)));
  const last = rows.slice(0, -CLEAR_BELOW).findLastIndex((row, at) => {
    const isLabel =
      DEPTHS[at]! < LABEL_DEPTH && row.isBold && rows[at - 1]?.isBold;
    const isLining =
      at > CLEAR_BELOW &&
      row.isOdd &&
      oddShare(0, at) > LINED &&
      oddShare(at + 1) < (1 - LINED) / 2;
    return (
      (isLabel || isLining) && oddShare(at + 1, at + 1 + CLEAR_BELOW) === 0
    );
  });
  return last < 0 ? 0 : DEPTHS[last + 2]!;
}
