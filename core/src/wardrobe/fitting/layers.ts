import { sortBy, uniqBy } from 'es-toolkit/array';

import {
  isA,
  type Kind,
  kindById,
  type KindId,
  kindOfType,
} from '../../catalogue';
import { type GarmentType, SLOT_OF_TYPE, type TryOnPiece } from '../../schemas';

type Described = Pick<TryOnPiece, 'type' | 'kindId' | 'length' | 'open'>;

/** What covers the chest, from the skin outwards. Types side by side share a place. */
const ORDER: GarmentType[][] = [
  ['dress', 'jumpsuit'],
  ['tank'],
  ['long-sleeve'],
  ['t-shirt', 'polo', 'blouse'],
  ['shirt'],
  ['sweater'],
  ['hoodie'],
  ['waistcoat'],
  ['cardigan'],
  ['blazer', 'suit'],
  ['jacket'],
  ['coat'],
];
const LAYERS = [null, 'base', 'middle', 'outer'];

const FASTENED: GarmentType[] = [
  'shirt',
  'hoodie',
  'waistcoat',
  'cardigan',
  'blazer',
  'suit',
  'jacket',
  'coat',
];
/** These stay done up over other clothes, unless the owner opens them. */
const KEPT_CLOSED: KindId[] = [
  'hoodie',
  'waistcoat',
  'suit',
  'kurta',
  'poncho',
];
/** Nobody leaves a shirt hanging out under these. */
const NEAT: KindId[] = ['suit', 'waistcoat', 'tie'];

/** The piece's own kind if that is of its type, or else the type's. */
export function kindOfPiece({ type, kindId }: Described): Kind {
  const kind = kindById(kindId);
  return kind?.garment?.type === type ? kind : kindOfType(type);
}

function isAmong(piece: Described, kinds: KindId[]): boolean {
  return kinds.some(id => isA(kindOfPiece(piece), id));
}

function placeOf({ type }: Described): number {
  return ORDER.findIndex(types => types.includes(type));
}

function depthOf(piece: Described): number {
  const kind = kindOfPiece(piece);
  const layer = isA(kind, 'dungarees') ? 'outer' : kind.garment!.layer;
  return LAYERS.indexOf(layer) * ORDER.length + placeOf(piece);
}

export function canOpen({ type }: Described): boolean {
  return FASTENED.includes(type);
}

export interface Layer<Piece> {
  piece: Piece;
  open: boolean;
}

/** What is worn over the chest, innermost first. Of two for one place, the first is. */
export function layersOf<Piece extends Described>(
  pieces: readonly Piece[],
): Layer<Piece>[] {
  const uppers = pieces.filter(piece => placeOf(piece) >= 0);
  const worn = sortBy(uniqBy(uppers, depthOf), [depthOf]);
  const hasTie = pieces.some(({ type }) => type === 'tie');
  return worn.map((piece, index) => {
    const isCovered = hasTie || index < worn.length - 1;
    const usually =
      index > 0 &&
      !isAmong(piece, KEPT_CLOSED) &&
      !(piece.type === 'shirt' && isCovered);
    return { piece, open: canOpen(piece) && (piece.open ?? usually) };
  });
}

interface Tuck<Piece> {
  top: Piece;
  /** Whether it goes in whatever the owner says, or if the owner says nothing. */
  always: boolean;
  usually: boolean;
}

/** Null unless the look has a top that could go inside its bottom. */
export function tuckOf<Piece extends Described>(
  pieces: readonly Piece[],
): Tuck<Piece> | null {
  const closed = layersOf(pieces).flatMap(({ piece, open }) =>
    open ? [] : [piece],
  );
  const isBase = (piece: Piece): boolean =>
    kindOfPiece(piece).garment!.layer === 'base';
  const top = closed.filter(isBase).pop() ?? closed[0];
  const slots = pieces.map(({ type }) =>
    type === 'suit' ? 'bottom' : SLOT_OF_TYPE[type],
  );
  if (!top || !slots.includes('bottom') || slots.includes('one-piece'))
    return null;
  const length = top.length ?? kindOfPiece(top).garment!.length;
  if (SLOT_OF_TYPE[top.type] !== 'top' || top.type === 'hoodie') return null;
  if (length !== 'hip' && length !== 'thigh') return null;
  const always = pieces.some(piece => isAmong(piece, NEAT));
  const isCovered = closed.indexOf(top) < closed.length - 1;
  const hasBelt = pieces.some(({ type }) => type === 'belt');
  return { top, always, usually: always || isCovered || hasBelt };
}
