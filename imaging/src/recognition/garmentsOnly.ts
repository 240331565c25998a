import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { kindOfType } from '@almirah/core/catalogue';
import { type GarmentType, PATTERNS } from '@almirah/core/schemas';

import type { Scores } from '../network';
import type { Recognition } from '../types';

import { KIND_CHOICES } from './chooseKind';
import { bestOf, likeliestFirst } from './guesses';
import { SCORED_TYPES, TYPE_FAMILIES } from './vocabulary';

/** Below these chances a field is more often wrong than right, so stays blank. */
const SURE = { family: 0.3, pattern: 0.5 };
/** Real garments score next to nothing here, so a little doubt is enough. */
const NO_GARMENT = 0.12;

/** What the garment network can tell alone, for a server with no recogniser. */
export function guessGarment(
  scores: Scores,
): Omit<Recognition, 'colours'> | null {
  if (scores.types[SCORED_TYPES.length]! > NO_GARMENT) return null;

  const chanceOf = (type: GarmentType): number =>
    scores.types[SCORED_TYPES.indexOf(type)]!;
  // Doubt between jeans and trousers must not let shorts win.
  const families = likeliestFirst(TYPE_FAMILIES, family =>
    sumBy(family, chanceOf),
  );
  const likeliest = likeliestFirst(families[0]!.label, chanceOf)[0]!;
  const kinds = [likeliest, ...likeliestFirst(SCORED_TYPES, chanceOf)].map(
    ({ label }) => kindOfType(label),
  );
  const patterns = likeliestFirst(PATTERNS, (_, at) => scores.patterns[at]!);
  return {
    kind: bestOf(families, SURE.family) && kinds[0]!,
    kinds: uniq(kinds).slice(0, KIND_CHOICES),
    labels: { pattern: bestOf(patterns, SURE.pattern) },
  };
}
