import sharp from 'sharp';

import { radians } from '../../maths/numbers';
import { type Box, moved, turned, within } from '../../maths/points';
import { type Bitmap, CLEAR, toBitmap } from '../../raster/bitmap';
import type { PieceToDress } from '../../types';
import { pictureOf, readCloth } from '../cloth/cloth';
import { boxPatch, laidFlat, outlineOf, type Patch } from '../geometry/patch';
import { Canvas } from '../paint/canvas';
import { type Panel, UNSHADED } from '../paint/panel';
import { type CastShadow, photograph } from '../paint/photograph';

import { backdrop, WALL } from './backdrop';
import { CARD, MARGIN, palette, signature, tile } from './card';

export type LaidPiece = PieceToDress &
  Required<Pick<PieceToDress, 'placement'>>;

const ON_THE_TABLE: CastShadow = { offset: [4, 9], softness: 6, depth: 0.26 };
/** In pixels: the collage by itself; and on a card, its mat, its place there and the line below. */
const SQUARE = { left: 0, top: 0, width: 900, height: 900 };
const MAT = { left: MARGIN, top: MARGIN, width: 968, height: 1140 };
const ON_MAT = { left: 70, top: 156, width: 940, height: 940 };
const FOOTER = 1272;

async function lay(piece: LaidPiece, table: Box): Promise<Panel> {
  const { x, y, size, turn } = piece.placement;
  const longest = Math.round(size * table.width);
  const texture = await toBitmap(
    sharp(pictureOf(piece)).resize(longest, longest, {
      fit: 'contain',
      background: CLEAR,
    }),
  );
  const place: Patch = (across, down) =>
    moved(
      within(table, [x, y]),
      turned([across - 0.5, down - 0.5], radians(turn)),
      longest,
    );
  const pins = laidFlat(place, boxPatch({ ...texture, left: 0, top: 0 }));
  return { ...UNSHADED, texture, pins, outlines: [outlineOf(place)] };
}

/** The pieces lying where the phone's collage has them. */
export async function layFlat(
  pieces: LaidPiece[],
  card = false,
): Promise<Bitmap> {
  const size = card ? CARD : { width: SQUARE.width, height: SQUARE.height };
  const frame = card
    ? [
        tile(MAT, WALL),
        signature(MARGIN, FOOTER),
        palette(
          await Promise.all(
            pieces.map(async piece => ({
              ...piece,
              cloth: await readCloth(piece),
            })),
          ),
          CARD.width - MARGIN,
          FOOTER,
        ),
      ]
    : [];
  const canvas = new Canvas(size);
  canvas.paint(
    [
      await Promise.all(
        pieces.map(piece => lay(piece, card ? ON_MAT : SQUARE)),
      ),
    ],
    point => point,
  );
  return photograph(canvas, await backdrop(size, ...frame), ON_THE_TABLE);
}
