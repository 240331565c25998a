import { amountText } from '@almirah/core/basics/money';
import type { ItemDraft, ValueResponse } from '@almirah/core/schemas';

import {
  ESTIMATE_NAMES,
  type InputName,
  type Inputs,
  type ItemValues,
} from './values';

/**
 * AI fills blanks and replaces its own earlier suggestions. `asked` is the form
 * when the call began, which shows what was typed or cleared while it ran.
 */
function suggest(
  values: ItemValues,
  asked: ItemValues,
  suggestions: { [K in InputName]?: Inputs[K] | null },
): ItemValues {
  const accepted = (Object.keys(suggestions) as InputName[]).filter(
    name =>
      suggestions[name] &&
      values.changes[name] === asked.changes[name] &&
      (!values[name] || values.suggested.includes(name)),
  );
  return {
    ...values,
    ...Object.fromEntries(accepted.map(name => [name, suggestions[name]])),
    suggested: [...new Set([...values.suggested, ...accepted])],
  };
}

export function withDraft(
  values: ItemValues,
  asked: ItemValues,
  { clothing, ...draft }: ItemDraft,
): ItemValues {
  return suggest(values, asked, { ...draft, ...clothing });
}

export function withEstimates(
  values: ItemValues,
  asked: ItemValues,
  response: ValueResponse,
  locale: string,
): ItemValues {
  const estimates = { ...values.estimates };
  const amounts: Partial<Inputs> = {};
  for (const name of ESTIMATE_NAMES) {
    const estimate = response[name];
    if (!estimate) continue;
    estimates[name] = estimate;
    amounts[name] = amountText(estimate.amountMinor, asked.currency, locale);
  }
  return suggest({ ...values, estimates }, asked, amounts);
}
