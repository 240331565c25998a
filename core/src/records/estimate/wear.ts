import { spanText } from '../../basics/dates';
import { capitalise, plural } from '../../basics/text';
import { usualWear } from '../../catalogue';
import { DEFAULT_RESIDUAL_PCT } from '../../schemas';

import { type Figure, together } from './figure';
import type { NewPrice } from './newPrice';
import { likelyAge, type Subject } from './subject';

/** The middle of the published lives, for a thing of no known kind. */
const USUAL_LIFE = 8;
/** Published lives differ, and an age may be only a guess. */
const WEAR_SPREAD = { dated: 1.3, undated: 1.6 };

/** A life that the owner chose beats the catalogue's. */
function lifeOf({
  thing,
  kind,
  category,
}: Subject): ReturnType<typeof usualWear> {
  const usual = usualWear(kind, {
    kind: category?.kind ?? 'other',
    defaultLifeYears: category?.defaultLifeYears ?? USUAL_LIFE,
  });
  const { lifeYears = usual.lifeYears } = thing;
  const isChosen =
    lifeYears !== usual.lifeYears &&
    (lifeYears === 0 || lifeYears !== category?.defaultLifeYears);
  return isChosen ? { lifeYears, residualPct: DEFAULT_RESIDUAL_PCT } : usual;
}

function ageText(subject: Subject): string {
  const days = Math.round(likelyAge(subject) * 365);
  if (days === 0) return 'new';
  return `${subject.age === null ? 'taken to be ' : ''}${spanText(days)} old`;
}

/** The cost of a new one, less the share of its life that is gone. */
export function lessWear(subject: Subject, price: NewPrice): Figure {
  const { kind, age, thing } = subject;
  const { lifeYears, residualPct } = lifeOf(subject);
  const { dated, undated } = WEAR_SPREAD;
  const spread = together(price.spread, age === null ? undated : dated);
  // Inflation alone is no gain.
  const most = thing.purchasePriceMinor ? price.originalMinor : Infinity;
  if (lifeYears === 0) {
    const basis = 'Things like this keep their value.';
    return { minor: Math.min(most, price.minor), spread, basis };
  }

  const kept = Math.max(residualPct / 100, 1 - likelyAge(subject) / lifeYears);
  const life = plural(lifeYears, 'year');
  const lasts =
    kind?.life === lifeYears
      ? `${capitalise(kind.plural)} last about ${life}`
      : `Its expected life is ${life}`;
  return {
    minor: Math.min(most, price.minor * kept),
    spread,
    basis: `${lasts}, and this is ${ageText(subject)}.`,
  };
}
