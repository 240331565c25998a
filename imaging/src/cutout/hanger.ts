import { lerp } from '../maths/numbers';
import type { Box } from '../maths/points';
import {
  ALPHA,
  type Bitmap,
  coloursOf,
  fromBitmap,
  mapChannels,
  toBitmap,
} from '../raster/bitmap';
import { blur, blurWithin } from '../raster/blur';
import { findParts, meanOfPart } from '../raster/parts';
import {
  createPlane,
  mapPlane,
  type Plane,
  rampPlane,
  sample,
} from '../raster/plane';

/** A part reaches as far as the first chance, and counts if its mean is the second. */
const LIKELY = { rim: 0.3, whole: 0.55 };
/** In pixels of the mask. Anything smaller is a glint or the corner of a label. */
const LEAST_PART = 16;
/** In pixels of the mask: where the paint comes from, and where that is all hanger. */
const REACH = { near: 3, far: 14 };
/** How much the paint from afar counts beside cloth that is near. */
const FAR_WEIGHT = 0.03;

/** Where a hanger surely lies in front of the cloth, as in a neck or on a waistband. */
export function hangerPixels(chances: Plane, mask: Plane): number[] {
  const inFront = mapPlane(chances, (chance, at) => chance * mask.data[at]!);
  return findParts(inFront, chance => chance > LIKELY.rim)
    .filter(part => part.pixels.length >= LEAST_PART)
    .filter(part => meanOfPart(inFront, part) > LIKELY.whole)
    .flatMap(part => [...part.pixels]);
}

/** Cutting a hanger out would leave a slit, so it takes the colours of the cloth around it. */
export async function paintOverHanger(
  cutout: Bitmap,
  { area, mask, hanger }: { area: Box; mask: Plane; hanger: number[] },
): Promise<void> {
  if (hanger.length === 0) return;
  const marked = createPlane(mask);
  for (const at of hanger) marked.data[at] = 1;
  // About two pixels wider, to take the hanger's blurred rim and shadow too.
  const cover = rampPlane(blur(marked, 2), 0.02, 0.2);
  const inside = rampPlane(blur(mask, 1), 0.8, 1).data;
  const cloth = mapPlane(cover, (hidden, at) => (1 - hidden) * inside[at]!);

  const small = fromBitmap(cutout)
    .extract(area)
    .resize(mask.width, mask.height, { fit: 'fill', kernel: 'linear' });
  const far = blurWithin(cloth, REACH.far);
  const near = blurWithin(
    mapPlane(cloth, weight => weight + FAR_WEIGHT),
    REACH.near,
  );
  const paint = mapChannels(coloursOf(await toBitmap(small)), plane =>
    near(
      mapPlane(far(plane), (value, at) =>
        lerp(value, plane.data[at]!, cloth.data[at]!),
      ),
    ),
  );

  const { data } = cutout;
  for (let row = 0; row < area.height; row++) {
    const y = ((row + 0.5) * mask.height) / area.height - 0.5;
    let at = ((area.top + row) * cutout.width + area.left) * 4;
    for (let column = 0; column < area.width; column++, at += 4) {
      const x = ((column + 0.5) * mask.width) / area.width - 0.5;
      const share = data[at + ALPHA] ? sample(cover, x, y) : 0;
      for (let channel = 0; share > 0 && channel < ALPHA; channel++) {
        const colour = 255 * sample(paint[channel]!, x, y);
        data[at + channel] = lerp(data[at + channel]!, colour, share);
      }
    }
  }
}
