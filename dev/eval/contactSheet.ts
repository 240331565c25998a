import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import { escape } from 'es-toolkit/string';
import sharp from 'sharp';

export interface Tile {
  picture: Uint8Array;
  caption?: string;
}

interface Layout {
  columns?: number;
  tileWidth?: number;
  tileHeight?: number;
  background?: string;
}

const GAP = 8;
const CAPTION_HEIGHT = 20;

/** Lays pictures out in a grid, each above its caption, to be judged by eye. */
export async function writeContactSheet(
  file: string,
  tiles: Tile[],
  {
    columns = 6,
    tileWidth = 240,
    tileHeight = 300,
    background = '#f5f1ea',
  }: Layout = {},
): Promise<void> {
  const rowHeight = tileHeight + CAPTION_HEIGHT + GAP;
  const width = columns * (tileWidth + GAP) + GAP;
  const height = Math.ceil(tiles.length / columns) * rowHeight + GAP;
  const corner = (index: number): { left: number; top: number } => ({
    left: GAP + (index % columns) * (tileWidth + GAP),
    top: GAP + Math.floor(index / columns) * rowHeight,
  });

  const captions = tiles.map(({ caption = '' }, index) => {
    const { left, top } = corner(index);
    return `<text x="${left + tileWidth / 2}" y="${top + tileHeight + 15}">${escape(caption)}</text>`;
  });
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="sans-serif" font-size="14" text-anchor="middle">
    <rect width="100%" height="100%" fill="${background}"/>${captions.join('')}</svg>`;
  const pictures = await Promise.all(
    tiles.map(async ({ picture }, index) => ({
      ...corner(index),
      input: await sharp(picture)
        .resize(tileWidth, tileHeight, { fit: 'contain', background })
        .png({ compressionLevel: 0 })
        .toBuffer(),
    })),
  );

  await mkdir(dirname(file), { recursive: true });
  await sharp(Buffer.from(page)).composite(pictures).toFile(file);
}
