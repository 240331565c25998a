import { SLOT_OF_TYPE } from '@almirah/core/schemas';

import { centred } from '../../maths/points';
import { LEVEL } from '../figure/measurements';
import type { Ply } from '../paint/panel';

import { asItIs, aspectOf } from './asItIs';
import type { Piece } from './fitting';

/** In centimetres: the middle of the column, the gap between pieces, and their longer sides. */
const COLUMN = 52;
const GAP = 5;
const SIDE = { accessory: 18, other: 28 };

/** Sets out what cannot be worn in a column on the right, from the floor up. */
export function setBeside(pieces: Piece[]): Ply {
  let floor = LEVEL.floor + GAP;
  return pieces.map(piece => {
    const usual =
      SIDE[SLOT_OF_TYPE[piece.type] === 'accessory' ? 'accessory' : 'other'];
    const side = Math.min(usual, LEVEL.floor / pieces.length - GAP);
    const height = side / Math.max(1, aspectOf(piece));
    floor -= height + GAP;
    return asItIs(
      piece,
      centred(COLUMN, floor, height * aspectOf(piece), height),
    );
  });
}
