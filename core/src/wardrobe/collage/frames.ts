import type { Placement } from '../../schemas';

import { alone, bodyColumn } from './arrange';
import { aspectOf, type PicturedPiece } from './proportions';

/** Where to draw a piece, in points, before it is turned about its centre. */
export interface Frame {
  itemId: string;
  left: number;
  top: number;
  width: number;
  height: number;
  turn: number;
}

export function frameOf(
  piece: PicturedPiece,
  { itemId, x, y, size, turn }: Placement,
  canvasSide: number,
): Frame {
  const aspect = aspectOf(piece);
  const width = size * canvasSide * Math.min(1, aspect);
  const height = width / aspect;
  const left = x * canvasSide - width / 2;
  const top = y * canvasSide - height / 2;
  return { itemId, left, top, width, height, turn };
}

/** Only what covers the body, for a space as narrow as a calendar's day. */
export function columnFrames(
  pieces: readonly PicturedPiece[],
  width: number,
  height: number,
): Frame[] {
  let column = bodyColumn(pieces);
  if (column.boxes.length === 0 && pieces[0]) column = alone(pieces[0]);
  const scale = Math.min(width / column.width, height / column.height);
  const headroom = (height - column.height * scale) / 2;
  return column.boxes.map(box => ({
    itemId: box.itemId,
    left: (width - box.width * scale) / 2,
    top: headroom + (box.y - box.height / 2) * scale,
    width: box.width * scale,
    height: box.height * scale,
    turn: 0,
  }));
}
