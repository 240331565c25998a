import { type Kind, kindOfType } from '@almirah/core/catalogue';
import { type GarmentType, type Length, LENGTHS } from '@almirah/core/schemas';

import { bestOf, likeliestFirst } from './guesses';
import type { LengthQuestion, Odds } from './sighting';

interface Reading {
  question: LengthQuestion;
  /** The answers that become a label. Any other is left to the kind and the outline. */
  states: Length[];
  /**
   * The chance that one needs. A label overrules the outline in a try-on, and
   * that measures a skirt well but a dress or a coat poorly.
   */
  sure: number;
}

const SKIRTED: Length[] = ['thigh', 'knee', 'calf', 'ankle'];
const TOP: Reading = { question: 'topLength', states: ['waist'], sure: 0.6 };
const LEGS: Reading = { question: 'legLength', states: ['calf'], sure: 0.6 };

export const LENGTH_READINGS: Partial<Record<GarmentType, Reading>> = {
  't-shirt': TOP,
  polo: TOP,
  shirt: TOP,
  blouse: TOP,
  tank: TOP,
  'long-sleeve': TOP,
  sweater: TOP,
  hoodie: TOP,
  cardigan: TOP,
  blazer: TOP,
  jacket: TOP,
  waistcoat: TOP,
  trousers: LEGS,
  jeans: LEGS,
  leggings: LEGS,
  shorts: { ...LEGS, states: ['thigh', 'knee', 'calf'], sure: 0.7 },
  dress: { question: 'dressLength', states: SKIRTED, sure: 0.5 },
  skirt: { question: 'skirtLength', states: SKIRTED, sure: 0.8 },
  coat: {
    question: 'coatLength',
    states: ['hip', 'thigh', 'knee', 'calf'],
    sure: 0.5,
  },
  boots: {
    question: 'bootLength',
    states: ['ankle', 'calf', 'knee'],
    sure: 0.7,
  },
};

export function readLength(
  kind: Kind,
  sighting: Record<LengthQuestion, Odds>,
): Length | null {
  const { type, length: usual } = kind.garment!;
  const reading = LENGTH_READINGS[type];
  if (!reading) return null;

  const odds = sighting[reading.question];
  const guesses = likeliestFirst(LENGTHS, length => odds[length] ?? 0);
  // A denim skirt with no label is taken for a mini, so that is the only answer to beat.
  const isImplied = usual !== kindOfType(type).garment!.length;
  const rivals = isImplied
    ? guesses.filter(({ label }, at) => at === 0 || label === usual)
    : guesses;
  const length = bestOf(rivals, reading.sure);
  return length && reading.states.includes(length) ? length : null;
}
