import { dayNumber365, spanText } from '../../basics/dates';
import { capitalise, plural } from '../../basics/text';
import type { CategoryKind } from '../../schemas';

import type { Particulars } from './particulars';
import {
  type Life,
  LIFE_OF_GARMENT,
  LIFE_OF_KIND,
  NAMED_LIVES,
} from './usefulLives';

/** Claims Pages' depreciation guide: anything that still works keeps a tenth. */
const WORKING_FLOOR = 0.1;
/** The middle of the published lives, for a thing of no known kind. */
const USUAL_LIFE_YEARS = 8;

interface Wear {
  years: number;
  /** The share of a new one's cost that is left at this age. */
  kept: number;
  basis: string;
  /** True when both the age and a published life are known. */
  reliable: boolean;
}

/** Its category's kind, or failing that the kind that its name suggests. */
export function kindOf(
  { category, garmentType }: Particulars,
  words: string,
): CategoryKind | null {
  if (category?.kind && category.kind !== 'other') return category.kind;
  if (garmentType) return 'clothing';
  return NAMED_LIVES.find(life => life.words.test(words))?.kind ?? null;
}

function publishedLife(subject: Particulars, words: string): Life | undefined {
  const kind = kindOf(subject, words);
  const named = NAMED_LIVES.find(
    life => life.kind === kind && life.words.test(words),
  );
  if (named || !kind) return named;
  const garmentType = kind === 'clothing' ? subject.garmentType : null;
  return (garmentType && LIFE_OF_GARMENT[garmentType]) ?? LIFE_OF_KIND[kind];
}

/** How much age has taken. A life that the owner chose beats the tables. */
export function wearOf(subject: Particulars, words: string): Wear {
  const { category, condition, lifeYears, today } = subject;
  const purchaseDate = subject.purchaseDate ?? (condition === 'new' && today);
  const chosen = lifeYears !== null && lifeYears !== category?.defaultLifeYears;
  const holdsValue = (lifeYears ?? category?.defaultLifeYears) === 0;
  const published =
    chosen || holdsValue ? undefined : publishedLife(subject, words);
  const life =
    published?.years ??
    lifeYears ??
    category?.defaultLifeYears ??
    USUAL_LIFE_YEARS;
  const days = purchaseDate
    ? Math.max(0, dayNumber365(today) - dayNumber365(purchaseDate))
    : null;
  const years = days === null ? life / 2 : days / 365;

  if (life === 0) {
    const basis = 'The price paid, as things like this keep their value.';
    return { years, kept: 1, basis, reliable: false };
  }
  const lasts = published
    ? `${capitalise(published.of)} last about ${plural(life, 'year')}`
    : `Its expected life is ${plural(life, 'year')}`;
  return {
    years,
    kept: Math.max(published?.floor ?? WORKING_FLOOR, 1 - years / life),
    basis: `${lasts}, and ${ageText(days)}.`,
    reliable: published !== undefined && days !== null,
  };
}

function ageText(days: number | null): string {
  if (days === null) return 'with no date this is taken as half that old';
  return days === 0 ? 'this is new' : `this is ${spanText(days)} old`;
}
