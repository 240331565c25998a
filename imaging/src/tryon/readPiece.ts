import { kindOfType } from '@almirah/core/catalogue';
import { type Slot, SLOT_OF_TYPE } from '@almirah/core/schemas';
import { kindOfPiece } from '@almirah/core/wardrobe/fitting';

import type { PieceToDress } from '../types';

import { pressed, readCloth } from './cloth/cloth';
import { LEVEL } from './figure/measurements';
import { sightNeck } from './landmarks/sighting';
import type { Piece } from './tailor/fitting';

const WITH_NECK: Slot[] = ['top', 'layer', 'one-piece'];

export async function readPiece(piece: PieceToDress): Promise<Piece> {
  const kind = kindOfPiece(piece);
  const [own, usual] = [kind.garment!, kindOfType(piece.type).garment!];
  // A mini skirt's length is as good as stated. A plain skirt's is only typical.
  const implied = <Trait extends 'length' | 'fit'>(
    trait: Trait,
  ): (typeof own)[Trait] | null =>
    own[trait] === usual[trait] ? null : own[trait];
  // A drawing was cut as its kind is, so its outline need not be guessed at.
  const drawn = piece.picture ? null : own;
  const cloth = await readCloth(piece);
  const hasNeck = WITH_NECK.includes(SLOT_OF_TYPE[piece.type]);
  return {
    ...piece,
    kind,
    cloth,
    sighting: hasNeck ? await sightNeck(pressed(cloth), !piece.picture) : null,
    isDrawn: !piece.picture,
    sleeves: piece.sleeves ?? drawn?.sleeves ?? null,
    length: piece.length ?? drawn?.length ?? implied('length'),
    fit:
      piece.fit ?? implied('fit') ?? (own.fit === 'regular' ? null : own.fit),
    scale: piece.scale ?? 1,
    lift: (piece.lift ?? 0) * LEVEL.floor,
  };
}
