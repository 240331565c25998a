import { ramp } from '../../maths/numbers';
import { type Bitmap, packed } from '../../raster/bitmap';
import { blur } from '../../raster/blur';
import { mixed, OPAQUE, type Packed } from '../../raster/colour';
import { fillPart, findParts } from '../../raster/parts';
import { mapPlane, type Plane, rampPlane } from '../../raster/plane';
import { unlikeness } from '../cloth/colours';

/** Straps are at least this unlike the footbed. A pixel is theirs between these ratios of its unlikeness to that and to them. */
const STRAP = { apart: 2.5, from: 0.5, to: 0.9 };
/** In shares of the arch: what straps cover, and the least strap. Tidying them may change only `doubt` of them. */
const COVER = { least: 0.15, most: 0.88, scrap: 0.04, doubt: 0.09 };
/** The blur in pixels that smooths their edges, and the levels between which it is sharpened again. */
const EDGE = { blur: 1, from: 0.35, to: 0.65 };
/** In 256ths: the shadow that they cast on the foot. */
const SHADOW = 90;

const totalOf = ({ data }: Plane): number =>
  data.reduce((sum, one) => sum + one);

/** In place: leaves only a sandal's straps, where they lie on the arch, unless they cannot be told from its footbed. */
export function cutStraps(
  hide: Bitmap,
  arch: Plane,
  upper: Packed,
  footbed: Packed,
): boolean {
  if (unlikeness(upper, footbed) < STRAP.apart) return false;
  const pixels = packed(hide);
  const seen = mapPlane(arch, (on, at) => {
    if (on === 0) return 0;
    const apart = unlikeness(pixels[at]!, upper) || Number.EPSILON;
    return (
      on * ramp(unlikeness(pixels[at]!, footbed) / apart, STRAP.from, STRAP.to)
    );
  });
  const straps = rampPlane(blur(seen, EDGE.blur), EDGE.from, EDGE.to);
  const area = totalOf(arch);
  for (const part of findParts(straps, Boolean))
    if (part.pixels.length < COVER.scrap * area) fillPart(straps, part, 0);
  const cover = totalOf(straps) / area;
  const changed = mapPlane(seen, (is, at) => Math.abs(is - straps.data[at]!));
  if (cover < COVER.least || cover > COVER.most) return false;
  if (totalOf(changed) > COVER.doubt * cover * area) return false;
  blur(straps, EDGE.blur).data.forEach((near, at) => {
    const strap = (256 * straps.data[at]!) | 0;
    const own = mixed(upper, pixels[at]!, (256 * seen.data[at]!) | 0);
    const alpha = Math.min(255, strap + SHADOW * near * arch.data[at]!);
    pixels[at] = (mixed(OPAQUE, own, strap) & ~OPAQUE) | (alpha << 24);
  });
  return true;
}
