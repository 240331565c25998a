import type { TryOnOptions } from '@almirah/core/schemas';
import { figureOf } from '@almirah/core/wardrobe/fitting';

import { type Box, centred, moved } from '../../maths/points';
import type { Bitmap } from '../../raster/bitmap';
import { dressFigure } from '../dressFigure';
import { posed } from '../figure/figure';
import { Canvas } from '../paint/canvas';
import type { Panel, Ply } from '../paint/panel';
import { type CastShadow, photograph } from '../paint/photograph';
import { onStage, PICTURE } from '../paint/stage';
import { planOutfit } from '../plan';
import { asItIs, aspectOf } from '../tailor/asItIs';
import { setBeside } from '../tailor/beside';
import type { Piece } from '../tailor/fitting';

import { alcove, backdrop } from './backdrop';
import { CARD, MARGIN, signature, tile } from './card';

const ON_THE_WALL: CastShadow = {
  offset: [20, 12],
  softness: 14,
  depth: 0.11,
  fades: [1000, 1215],
};
/** A card's layout, in pixels: the figure's middle, and the rail of pieces beside it. */
const FIGURE_MIDDLE = 384;
const RAIL = {
  left: 744,
  width: 280,
  bottom: 1216,
  gap: 16,
  inset: 20,
  tallest: 330,
  signature: 1276,
};

function tilesFor(count: number): Box[] {
  const room = RAIL.bottom - MARGIN + RAIL.gap;
  const step = Math.min(room / count, RAIL.tallest + RAIL.gap);
  return Array.from({ length: count }, (_, index) => ({
    left: RAIL.left,
    top: RAIL.bottom + RAIL.gap - (count - index) * step,
    width: RAIL.width,
    height: step - RAIL.gap,
  }));
}

function onTile(piece: Piece, box: Box): Panel {
  const aspect = aspectOf(piece);
  const height = Math.min(
    box.height - 2 * RAIL.inset,
    (box.width - 2 * RAIL.inset) / aspect,
  );
  const top = box.top + (box.height - height) / 2;
  return asItIs(
    piece,
    centred(box.left + box.width / 2, top, height * aspect, height),
  );
}

/** The figure beside the real pieces that it wears. */
async function onCard(plies: Ply[], pieces: Piece[]): Promise<Bitmap> {
  const tiles = tilesFor(pieces.length);
  const page = backdrop(
    CARD,
    alcove(FIGURE_MIDDLE),
    ...tiles.map(box => tile(box, '#fff')),
    signature(RAIL.left + 2 * RAIL.inset, RAIL.signature),
  );
  const canvas = new Canvas(CARD);
  const aside = FIGURE_MIDDLE - PICTURE.width / 2;
  canvas.paint(plies, point => moved(onStage(posed(point)), [aside, 0]));
  canvas.paint(
    [pieces.map((piece, index) => onTile(piece, tiles[index]!))],
    point => point,
  );
  return photograph(canvas, await page, ON_THE_WALL);
}

/** The dressed figure in its alcove. */
export async function portrait(
  pieces: Piece[],
  { tuck, card, ...figure }: TryOnOptions,
): Promise<Bitmap> {
  const { plies, unworn } = dressFigure(
    planOutfit(pieces, tuck),
    figureOf(figure),
  );
  if (card) return onCard(plies, pieces);
  const page = backdrop(PICTURE, alcove(PICTURE.width / 2));
  const canvas = new Canvas(PICTURE);
  canvas.paint(plies, point => onStage(posed(point)));
  canvas.paint([setBeside(unworn)], onStage);
  return photograph(canvas, await page, ON_THE_WALL);
}
