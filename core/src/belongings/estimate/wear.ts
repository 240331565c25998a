import { dayNumber365, spanText } from '../../basics/dates';
import { capitalise, plural } from '../../basics/text';
import type { Kind } from '../../catalogue';

import { filedUnder, type Particulars } from './particulars';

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

/** How much age has taken. A life that the owner chose beats the tables. */
export function wearOf(subject: Particulars, kind: Kind | null): Wear {
  const { category, condition, lifeYears, today } = subject;
  const purchaseDate = subject.purchaseDate ?? (condition === 'new' && today);
  const chosen =
    lifeYears !== null &&
    lifeYears !== category?.defaultLifeYears &&
    lifeYears !== kind?.life;
  const holdsValue = (lifeYears ?? category?.defaultLifeYears) === 0;
  const usual =
    chosen || holdsValue || kind?.category !== filedUnder(subject, kind)
      ? null
      : kind;
  const life =
    usual?.life ?? lifeYears ?? category?.defaultLifeYears ?? USUAL_LIFE_YEARS;
  const days = purchaseDate
    ? Math.max(0, dayNumber365(today) - dayNumber365(purchaseDate))
    : null;
  const years = days === null ? life / 2 : days / 365;

  if (life === 0) {
    const basis = 'The price paid, as things like this keep their value.';
    return { years, kept: 1, basis, reliable: false };
  }
  const lasts = usual
    ? `${capitalise(usual.plural)} last about ${plural(life, 'year')}`
    : `Its expected life is ${plural(life, 'year')}`;
  return {
    years,
    kept: Math.max(usual ? usual.floor / 100 : WORKING_FLOOR, 1 - years / life),
    basis: `${lasts}, and ${ageText(days)}.`,
    reliable: Boolean(usual?.lifeSource) && days !== null,
  };
}

function ageText(days: number | null): string {
  if (days === null) return 'with no date this is taken as half that old';
  return days === 0 ? 'this is new' : `this is ${spanText(days)} old`;
}
