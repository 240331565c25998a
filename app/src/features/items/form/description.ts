import { pick } from 'es-toolkit/object';

import { parseDecimal } from '@almirah/core/basics/money';
import {
  corrected,
  type Correction,
  type Described,
  fillBlanks,
  unrecognised,
} from '@almirah/core/belongings/labelling';
import { BLANK_CLOTHING } from '@almirah/core/schemas';

import {
  type FormContext,
  type InputName,
  type ItemValues,
  LABEL_NAMES,
} from './values';

function ownersWord(values: ItemValues, locale: string): Correction {
  const changed = <K extends InputName>(names: readonly K[]): K[] =>
    names.filter(name => values.changes[name]);
  const inputs = {
    name: values.name.trim(),
    kindId: values.kindId,
    categoryId: values.categoryId ?? undefined,
    lifeYears: parseDecimal(values.lifeYears, locale),
    residualPct: parseDecimal(values.residualPct, locale),
    inWardrobe: values.inWardrobe,
  };
  return {
    ...pick(inputs, changed(Object.keys(inputs) as (keyof typeof inputs)[])),
    clothing: pick(values, changed(LABEL_NAMES)),
  };
}

/**
 * What the form began with, then what the photo shows, then what the owner said.
 * It is worked out afresh, so nothing is left of a half-typed name or an old photo.
 */
export function describedBy(
  values: ItemValues,
  context: FormContext,
): Described {
  const { seen, isSeenAfresh } = values;
  const categories = Object.values(context.categories);
  const began =
    seen && isSeenAfresh
      ? unrecognised(values.began, categories)
      : values.began;
  const { clothing, ...details } = seen
    ? fillBlanks(began, seen.draft, categories)
    : {};
  const recognised = {
    ...began,
    ...details,
    clothing: clothing
      ? { ...BLANK_CLOTHING, ...began.clothing, ...clothing }
      : began.clothing,
  };
  return corrected(recognised, ownersWord(values, context.locale), categories);
}
