import { mean, ramp, spaced } from '../../maths/numbers';
import type { Point } from '../../maths/points';
import { brightnessOf, mixed, type Packed } from '../../raster/colour';

import type { Cloth } from './cloth';
import { commonest, dabberOf, unlikeness } from './colours';
import { repainted } from './mend';
import { perCloth } from './perCloth';

/** Cloth at least this bright, and this much of one dye above its hem, is pale and plain. */
const PALE = { brightness: 430, share: 0.8 };
/** In shares of the height: how far up a sheer hem reaches, and where the cloth is lined. */
const [SHEER, LINED] = [
  [0.01, 0.24],
  [0.3, 0.55],
] as const;
/** A trim is this unlike the cloth, right across it. */
const TRIM = { unlike: 2.4, share: 0.9 };
/** How unlike the cloth a stain may stay. */
const FAINT = 0.24;

function line(cloth: Cloth): Cloth {
  const { mask } = cloth;
  const { left, width, height } = mask.box;
  const dab = dabberOf(cloth, 1);
  const along = (up: number): Packed[] =>
    spaced(left, left + width, 24)
      .map((x): Point => [x, mask.bottomAt(x) - up * height])
      .filter(point => point[1] > mask.level(LINED[0]) && mask.has(...point))
      .map(dab);
  const { colour, share } = commonest(spaced(...LINED, 6).flatMap(along));
  const isTrim = (row: Packed[]): boolean =>
    mean(row.map(one => Number(unlikeness(one, colour) > TRIM.unlike))) >
    TRIM.share;
  if (
    brightnessOf(colour) < PALE.brightness ||
    share < PALE.share ||
    spaced(...SHEER, 12)
      .map(along)
      .some(isTrim)
  )
    return cloth;
  return repainted(cloth, (pixel, _, y) => {
    const cover = ramp((mask.bottom - y) / height, LINED[1], SHEER[1]);
    if (cover === 0) return pixel;
    const kept = FAINT / Math.hypot(FAINT, unlikeness(pixel, colour));
    return mixed(pixel, colour, (256 * cover * (1 - kept)) | 0);
  });
}

/** Without the floor that shows through a pale skirt's lace or sheer hem. */
export const lined = perCloth(line);
