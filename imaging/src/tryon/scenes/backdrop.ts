import sharp from 'sharp';

import { TRY_ON_BACKDROP } from '@almirah/core/wardrobe/fitting';

import type { Size } from '../../maths/points';
import { type Bitmap, toBitmap } from '../../raster/bitmap';
import { keepingRecent } from '../../recent';

/** The figure's own, and one card's. */
const KEPT = 2;
const drawn = keepingRecent(KEPT, (svg: Uint8Array) => toBitmap(sharp(svg)));

/** Darker than the page, so that white clothes keep their edge. */
export const WALL = '#e8dfd1';

/** SVG shapes on the page's colour. */
export function backdrop(
  { width, height }: Size,
  ...shapes: string[]
): Promise<Bitmap> {
  return drawn(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="${TRY_ON_BACKDROP}"/>${shapes.join('')}</svg>`),
  );
}

/** An arch with a low plinth in it, whose middle is so many pixels from the left. */
export function alcove(middle: number): string {
  return `<g transform="translate(${middle} 0)">
    <radialGradient id="underfoot">
      <stop stop-color="#5a4632" stop-opacity=".2"/><stop offset="1" stop-color="#5a4632" stop-opacity="0"/>
    </radialGradient>
    <path d="M-300 1262V326a300 300 0 0 1 600 0V1262Z" fill="${WALL}"/>
    <path d="M-300 1262v16a300 54 0 0 0 600 0v-16Z" fill="#ded3c2"/>
    <ellipse cy="1262" rx="300" ry="54" fill="#f1ebe1"/>
    <ellipse cx="-8" cy="1272" rx="190" ry="36" fill="url(#underfoot)"/>
  </g>`;
}
