import { lerp } from '../maths/numbers';
import { type Channels, mapChannels } from '../raster/bitmap';
import { createPlane, type Plane } from '../raster/plane';

import { flatten } from './flatten';
import { drawInk } from './ink';
import { paintPatches } from './patches';
import type { Subject } from './subject';

const INK = 0.08;
/** The darkest paint stays lighter than the ink, so lines show on black cloth. */
const CARTOON_PAINT = { saturation: 1.25, contrast: 1.1, darkest: 0.1 };

function inked(page: Plane, { data: cover }: Plane): Plane {
  for (let at = 0; at < cover.length; at++) {
    page.data[at] = lerp(page.data[at]!, INK, cover[at]!);
  }
  return page;
}

/** Flat colour and ink lines. */
export async function cartoon(subject: Subject): Promise<Channels> {
  const flat = flatten(subject.colours);
  const ink = await drawInk(subject, flat, 2.4);
  const patches = paintPatches(flat, subject, CARTOON_PAINT);
  return mapChannels(patches, plane => inked(plane, ink));
}

/** Ink lines on white. */
export async function outline(subject: Subject): Promise<Channels> {
  const ink = await drawInk(subject, flatten(subject.colours), 2.6);
  const page = createPlane(ink);
  page.data.fill(1);
  inked(page, ink);
  return [page, page, page];
}
