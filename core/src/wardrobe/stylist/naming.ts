import { capitalise } from '../../basics/text';
import { traitsOf, typeNoun } from '../../catalogue';
import { inDressingOrder, mainPieces, type Piece, slotOf } from '../pieces';

import { PATTERN_NOUNS } from './reasons';

/** The one word that a person would pick a piece out by. */
function themeOf(piece: Piece): string | null {
  const { type, colour, pattern } = traitsOf(piece);
  if (type === 'jeans') return 'denim';
  return (
    PATTERN_NOUNS[pattern ?? 'solid'] ??
    (colour === 'multi' ? 'brights' : colour) ??
    (type && typeNoun(type))
  );
}

/** A name such as "Stripes and burgundy", for an outfit not yet named. */
export function suggestName(pieces: readonly Piece[]): string {
  const [first, second] = inDressingOrder(
    mainPieces(pieces).length > 1 ? mainPieces(pieces) : pieces,
  );
  if (first && slotOf(first) === 'one-piece') return first.name;
  const one = first && themeOf(first);
  const other = second && themeOf(second);
  if (!one || !other) return 'New outfit';
  return one === other ? `All in ${one}` : capitalise(`${one} and ${other}`);
}
