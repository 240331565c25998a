import { OCCASIONS, type Weather, WEATHERS } from '../../schemas';
import { type Piece, unavailability } from '../pieces';

import type { Conditions } from './conditions';
import { stepsShort } from './occasion';
import { isChildsCloset, profileOf } from './profile';
import { weatherMisfit } from './weather';

export function isOnOffer(piece: Piece): boolean {
  return unavailability(piece) === null && !piece.clothing.skipSuggestions;
}

/** The pieces that only their label as a child's keeps out of every look. */
export function leftOutAsChildrens<P extends Piece>(
  garments: readonly P[],
): P[] {
  if (isChildsCloset(garments)) return [];
  return garments.filter(
    it => it.clothing.department === 'children' && isOnOffer(it),
  );
}

/** Whether a piece is right for the conditions, whatever it is worn with. */
export function suits(piece: Piece, conditions: Conditions): boolean {
  const profile = profileOf(piece);
  return (
    !weatherMisfit(profile, conditions) && stepsShort(profile, conditions) === 0
  );
}

/** The preferred conditions, changed only where the pieces do not suit them. */
export function conditionsFor(
  pieces: readonly Piece[],
  preferred: Required<Conditions>,
): Required<Conditions> {
  const allSuit = (conditions: Conditions): boolean =>
    pieces.every(piece => suits(piece, conditions));
  const weathers: Weather[] = [preferred.weather, 'mild', ...WEATHERS];
  const occasions = [preferred.occasion, ...OCCASIONS];
  return {
    weather:
      weathers.find(weather => allSuit({ weather })) ?? preferred.weather,
    rain: preferred.rain && allSuit({ rain: true }),
    occasion:
      occasions.find(occasion => allSuit({ occasion })) ?? preferred.occasion,
  };
}
