import { escape } from 'es-toolkit/string';
import sharp, { type OverlayOptions } from 'sharp';

import { frameOf, placePieces } from '@almirah/core/wardrobe/collage';
import type { Look } from '@almirah/core/wardrobe/stylist';

import type { ShownGarment } from './closets';

export interface LookRow {
  title: string;
  looks: (Look & { pieces: ShownGarment[] })[];
  /** Why there is no look. */
  missing: string | null;
}

const SIDE = 380;
const ROW_HEIGHT = 545;
const MARGIN = 10;

function text(
  markup: string,
  left: number,
  top: number,
  width: number,
): OverlayOptions {
  const font = 'sans-serif 15';
  return {
    input: {
      text: { text: markup, font, width: width - 2 * MARGIN, rgba: true },
    },
    left: left + MARGIN,
    top,
  };
}

/** Laid out as the app lays it out, but for the slight turns. */
function collage(
  pieces: ShownGarment[],
  left: number,
  top: number,
): Promise<OverlayOptions>[] {
  return placePieces(pieces, null).map(async placement => {
    const piece = pieces.find(({ id }) => id === placement.itemId)!;
    const frame = frameOf(piece, placement, SIDE);
    const input = await sharp(piece.picture)
      .resize(Math.round(frame.width), Math.round(frame.height), {
        fit: 'fill',
      })
      .png({ compressionLevel: 0 })
      .toBuffer();
    return {
      input,
      left: left + Math.round(frame.left),
      top: top + Math.round(frame.top),
    };
  });
}

/** A row of looks for each set of conditions, with their pieces, reasons and notes. */
export async function writeLookSheet(
  file: string,
  rows: LookRow[],
): Promise<void> {
  const width = SIDE * Math.max(2, ...rows.map(({ looks }) => looks.length));
  const layers = rows.flatMap(({ title, looks, missing }, row) => {
    const top = row * ROW_HEIGHT + MARGIN;
    return [
      text(
        `<big><b>${title}</b></big> ${escape(missing ?? '')}`,
        0,
        top,
        width,
      ),
      ...looks.flatMap((look, column) => {
        const caption = [
          `${column + 1}. ${escape(look.pieces.map(it => it.name).join(', '))}`,
          `<b>${escape(look.reason)}</b>`,
          `<span foreground="#a23b00">${escape(look.missing ?? '')}</span>`,
        ].join('\n');
        return [
          ...collage(look.pieces, column * SIDE, top + MARGIN),
          text(caption, column * SIDE, top + SIDE, SIDE),
        ];
      }),
    ];
  });
  const height = rows.length * ROW_HEIGHT;
  await sharp({ create: { width, height, channels: 3, background: '#f5f1ea' } })
    .composite(await Promise.all(layers))
    .toFile(file);
}
