import { sum, sumBy } from 'es-toolkit/math';

import {
  DRESS_CODES,
  EVENING_TYPES,
  isDressy,
  type Kind,
  kindById,
} from '@almirah/core/catalogue';
import type { Formality } from '@almirah/core/schemas';

import type { Odds, Sighting } from './sighting';

/** Set on homes that the fit left out. To be underdressed is the worse mistake. */
const SURE = {
  sporty: 0.5,
  party: 0.35,
  dressyKind: 0.75,
  notForOffice: 0.4,
  smart: 0.5,
};

function chanceOf(odds: Odds, counts: (answer: string) => boolean): number {
  const some = sumBy(Object.keys(odds).filter(counts), it => odds[it]!);
  return some / sum(Object.values(odds));
}

/** Null where the photo adds nothing to what the kind says. */
export function readFormality(
  kind: Kind,
  sighting: Sighting,
  isInDoubt: boolean,
): Formality | null {
  if (!isDressy(kind)) return null;
  const { type, code } = kind.garment!;
  const looks = (...styles: string[]): number =>
    chanceOf(sighting.style, style => styles.includes(style));

  if (looks('sporty') > SURE.sporty) return 'sporty';
  if (EVENING_TYPES.includes(type) && looks('party') > SURE.party)
    return 'formal';
  const dressy = chanceOf(sighting.kind, id => isDressy(kindById(id)));
  if (isInDoubt || dressy < SURE.dressyKind) return 'casual';
  if (!DRESS_CODES[code].wornTo.includes('work')) return null;
  if (looks('sporty', 'casual', 'party') > SURE.notForOffice) return 'casual';
  return looks('smart') > SURE.smart ? 'smart' : null;
}
