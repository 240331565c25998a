import { sortBy } from 'es-toolkit/array';

import { isA, type Traits, traitsOf } from '../../catalogue';
import type { Pattern } from '../../schemas';
import type { Piece } from '../pieces';

/** Closest first: the same thing again, its type in its colour, or only its kind. */
export const LIKENESSES = ['twin', 'colour', 'kind'] as const;
export type Likeness = (typeof LIKENESSES)[number];

interface Alike {
  piece: Piece;
  likeness: Likeness;
}

/** Two of these may look nothing like each other. */
const PRINTS: readonly Pattern[] = ['floral', 'graphic', 'patterned'];

function isSameKind({ kind }: Traits, { kind: other }: Traits): boolean {
  return !kind || !other || isA(kind, other.id) || isA(other, kind.id);
}

function isSameCut(one: Traits, other: Traits): boolean {
  const pattern = one.pattern ?? 'solid';
  return (
    pattern === (other.pattern ?? 'solid') &&
    !PRINTS.includes(pattern) &&
    one.formality === other.formality &&
    one.warmth === other.warmth &&
    one.rain === other.rain &&
    one.sleeves === other.sleeves &&
    one.length === other.length &&
    one.collar === other.collar
  );
}

function likenessOf(one: Traits, other: Traits): Likeness | null {
  if (one.type !== other.type) return null;
  if (!one.colour || one.colour === 'multi' || one.colour !== other.colour)
    return isSameKind(one, other) ? 'kind' : null;
  return isSameKind(one, other) && isSameCut(one, other) ? 'twin' : 'colour';
}

/** The pieces that are like this one, closest first. */
export function piecesLike(wanted: Piece, closet: readonly Piece[]): Alike[] {
  const alike = closet.flatMap(piece => {
    const likeness = likenessOf(traitsOf(wanted), traitsOf(piece));
    return likeness ? { piece, likeness } : [];
  });
  return sortBy(alike, [({ likeness }) => LIKENESSES.indexOf(likeness)]);
}
