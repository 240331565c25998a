import sharp from 'sharp';

import { drawGarment } from '@almirah/core/wardrobe/drawing';

import { CLEAR, padded } from '../src/raster/bitmap';

type Garment = Parameters<typeof drawGarment>[0];

interface Framing {
  width?: number;
  height?: number;
  /** Degrees clockwise that the garment lies at. */
  turn?: number;
}

const FLOOR = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">
  <filter id="grain"><feTurbulence baseFrequency="0.25 0.012" numOctaves="2"/>
    <feColorMatrix values="0 0 0 0 0.2 0 0 0 0 0.1 0 0 0 0 0.04 0.7 0 0 0 0"/></filter>
  <rect width="300" height="400" fill="#c39a68"/>
  <rect width="300" height="400" filter="url(#grain)"/>
  <path d="M55 0v400M120 0v400M185 0v400M250 0v400" stroke="#7c5a36"/>
</svg>`;

/** A drawn garment lying on floorboards, and the same garment without them. */
export async function drawnPhoto(
  garment: Garment,
  { width = 450, height = 600, turn = 0 }: Framing = {},
): Promise<{ photo: Buffer; alone: Buffer }> {
  const drawing = await sharp(Buffer.from(drawGarment(garment)))
    .resize(width)
    .png()
    .toBuffer();
  const turned = await sharp(drawing)
    .rotate(turn, { background: CLEAR })
    .toBuffer();
  const margin = Math.round(width / 10);
  const fitted = sharp(turned).resize(width - 2 * margin, height - 2 * margin, {
    fit: 'contain',
    background: CLEAR,
  });
  const alone = await padded(fitted, margin).toBuffer();
  const floor = await sharp(Buffer.from(FLOOR)).png().toBuffer();
  const photo = await sharp(floor)
    .resize(width, height)
    .composite([{ input: alone }])
    .jpeg()
    .toBuffer();
  return { photo, alone };
}
