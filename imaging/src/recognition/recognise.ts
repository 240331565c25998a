import { sumBy } from 'es-toolkit/math';

import { describeGarment } from '@almirah/core/catalogue';
import { type GarmentType, PATTERNS, type Season } from '@almirah/core/schemas';

import type { Scores } from '../network';
import type { Recognition } from '../types';

import { SCORED_COLOURS, SCORED_TYPES, TYPE_FAMILIES } from './vocabulary';

/** Below these chances a field is more often wrong than right, so stays blank. */
const SURE = { family: 0.3, colour: 0.22, pattern: 0.5 };
/** Real garments score next to nothing here, so a little doubt is enough. */
const NO_GARMENT = 0.12;
const CHOICES = 6;

const SEASON_OF_TYPE: Partial<Record<GarmentType, Season>> = {
  tank: 'summer',
  shorts: 'summer',
  sandals: 'summer',
  sweater: 'winter',
  coat: 'winter',
  boots: 'winter',
};

/** Types that the network never saw, offered beside what it takes them for. */
const LOOK_ALIKES: Partial<Record<GarmentType, GarmentType>> = {
  sweater: 'cardigan',
  'long-sleeve': 'cardigan',
  jacket: 'cardigan',
  dress: 'jumpsuit',
};

interface Guess<Label> {
  label: Label;
  chance: number;
}

function likeliestFirst<Label>(
  labels: readonly Label[],
  chanceOf: (label: Label, index: number) => number,
): Guess<Label>[] {
  return labels
    .map((label, index) => ({ label, chance: chanceOf(label, index) }))
    .sort((one, other) => other.chance - one.chance);
}

function bestOf<Label>([best]: Guess<Label>[], least: number): Label | null {
  return best && best.chance >= least ? best.label : null;
}

/** Turns the network's scores into fields, or null when it saw no garment. */
export function recognise(scores: Scores): Recognition | null {
  if (scores.types[SCORED_TYPES.length]! > NO_GARMENT) return null;

  const chanceOf = (type: GarmentType): number =>
    scores.types[SCORED_TYPES.indexOf(type)]!;
  // Doubt between jeans and trousers must not let shorts win.
  const families = likeliestFirst(TYPE_FAMILIES, family =>
    sumBy(family, chanceOf),
  );
  const likeliest = likeliestFirst(families[0]!.label, chanceOf)[0]!.label;
  const ranked = likeliestFirst(SCORED_TYPES, chanceOf).map(
    ({ label }) => label,
  );
  const lookAlike = LOOK_ALIKES[likeliest] ?? likeliest;
  const types = [
    ...new Set([likeliest, ...ranked.slice(0, 3), lookAlike, ...ranked]),
  ];

  const colours = likeliestFirst(
    SCORED_COLOURS,
    (_, at) => scores.colours[at]!,
  );
  const patterns = likeliestFirst(PATTERNS, (_, at) => scores.patterns[at]!);

  const type = bestOf(families, SURE.family) && likeliest;
  const colour = bestOf(colours, SURE.colour);
  const pattern = bestOf(patterns, SURE.pattern);
  return {
    name: type && describeGarment({ type, colour, pattern }),
    type,
    colour,
    pattern,
    season: type && (SEASON_OF_TYPE[type] ?? 'all'),
    choices: {
      types: types.slice(0, CHOICES),
      colours: colours.slice(0, CHOICES).map(({ label }) => label),
    },
  };
}
