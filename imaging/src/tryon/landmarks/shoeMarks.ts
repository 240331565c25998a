import { lerp } from '../../maths/numbers';
import { type Bitmap, packed } from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import { brightnessOf, mixed, type Packed } from '../../raster/colour';
import { fillPart, findParts } from '../../raster/parts';
import { createPlane, mapPlane } from '../../raster/plane';
import { meanColour, unlikeness } from '../cloth/colours';

/** A mark is this unlike the upper. In shares of the shoe: the least, a blotch, and a second colour. */
const MARK = { unlike: 0.9, least: 0.0008, blotch: 0.11, ground: 0.39 };
/** An all-over print has this many marks, on dark shoes and on pale ones. */
const PRINT = [14, 22] as const;
/** Stripes and logos lie this far back from the toe, and within this of the sole from the front and the side. */
const FLANK = { back: 0.42, across: [0.1, 0.75], share: 0.85 } as const;
/** A toe cap covers half of this share of the length, and little beyond twice that. */
const CAP = 0.16;
/** A mark's soft edge is wiped with it: the blur's radius and gain. */
const HALO = { radius: 2, gain: 3 };

/**
 * In place, on a squared-up shoe. A strap, a tongue or a lining seen at an angle
 * would look like dirt, so only a print, a pale toe cap and the flank's marks stay.
 */
export function wipeStrays(
  hide: Bitmap,
  upper: Packed,
  paleness: number,
  sideOn: number,
): void {
  const pixels = packed(hide);
  const strays = createPlane(hide);
  const apart = mapPlane(strays, (_, at) => unlikeness(pixels[at]!, upper));
  const marks = findParts(apart, unlike => unlike > MARK.unlike);
  const covers = (rank: number): number =>
    (marks[rank]?.pixels.length ?? 0) / pixels.length;
  if (paleness < 0.5 && covers(0) > MARK.ground) return;
  const isPrint = covers(Math.round(lerp(...PRINT, paleness)) - 1) > MARK.least;

  const flank = hide.width * lerp(...FLANK.across, sideOn);
  marks.forEach((mark, rank) => {
    const places = [...mark.pixels];
    const shareOf = (test: (back: number, x: number) => boolean): number =>
      places.filter(at => test(at / pixels.length, at % hide.width)).length /
      places.length;
    const colour = meanColour(places.map(at => pixels[at]!));
    const isCap =
      covers(rank) * shareOf(back => back < CAP) > CAP / 2 &&
      shareOf(back => back < 2 * CAP) > FLANK.share &&
      brightnessOf(colour) > brightnessOf(upper);
    const onFlank = shareOf((back, x) => back > FLANK.back && x < flank);
    const isDetail =
      covers(rank) < MARK.blotch && (isPrint || onFlank > FLANK.share);
    if (!isCap && !isDetail) fillPart(strays, mark, HALO.gain);
  });
  blur(strays, HALO.radius).data.forEach((near, at) => {
    const stray = Math.min(1, near + strays.data[at]!);
    pixels[at] = mixed(pixels[at]!, upper, (256 * stray) | 0);
  });
}
