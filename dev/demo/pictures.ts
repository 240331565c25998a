import { createRequire } from 'node:module';

import sharp from 'sharp';

import { drawGarment } from '@almirah/core/wardrobe/drawing';

const require = createRequire(import.meta.url);

/** One of Microsoft's Fluent Emoji (MIT), framed like a product photo. */
export function emojiPicture(name: string): Promise<Buffer> {
  const { body } = require('@iconify-json/fluent-emoji/icons.json').icons[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="540" viewBox="-12 -5 56 42">${body}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

export function garmentPicture(
  garment: Parameters<typeof drawGarment>[0],
): Promise<Buffer> {
  return sharp(Buffer.from(drawGarment(garment)))
    .resize(640, 640, { fit: 'inside' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
