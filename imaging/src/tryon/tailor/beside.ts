import { SLOT_OF_TYPE } from '@almirah/core/schemas';

import { centred } from '../../maths/points';
import { LEVEL } from '../figure/builds';
import type { Panel } from '../paint/panel';

import { asItIs, aspectOf } from './asItIs';
import type { Piece } from './fitting';

/** In centimetres: the middle of the column, the gap between pieces, and the most height in all. */
const COLUMN = 48;
const GAP = 5;
const TALLEST = 175;

function sizeOf({ type, scale }: Piece): number {
  const slot = SLOT_OF_TYPE[type];
  return Math.min(
    34,
    scale * (slot === 'accessory' ? 18 : slot === 'shoes' ? 27 : 32),
  );
}

/** Sets out what cannot be worn in a column on the right, with shoes on the floor. */
export function setBeside(pieces: Piece[]): Panel[] {
  const isShoes = ({ type }: Piece): number =>
    Number(SLOT_OF_TYPE[type] === 'shoes');
  let floor = LEVEL.floor + 3;
  return pieces
    .toSorted((a, b) => isShoes(b) - isShoes(a))
    .map((piece, index) => {
      const size = Math.min(sizeOf(piece), TALLEST / pieces.length - GAP);
      const height = size / Math.max(1, aspectOf(piece));
      const width = height * aspectOf(piece);
      const x = index === 0 && isShoes(piece) ? COLUMN - 10 : COLUMN;
      floor -= height + GAP;
      const top = floor + GAP - Math.max(-GAP, piece.lift);
      return asItIs(piece, centred(x, top, width, height));
    });
}
