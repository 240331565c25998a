import { amountText } from '@almirah/core/basics/money';
import { acceptable } from '@almirah/core/records';
import type { ItemDraft, ValueResponse } from '@almirah/core/schemas';

import {
  ESTIMATE_NAMES,
  type InputName,
  type Inputs,
  type ItemValues,
} from './values';

/** `asked` is the form as it was when the call began. */
function suggest(
  values: ItemValues,
  asked: ItemValues,
  suggestions: { [K in InputName]?: Inputs[K] | null },
): ItemValues {
  const accepted = acceptable(suggestions, values, {
    isProvisional: name => values.suggested.includes(name),
    wasEdited: name => values.changes[name] !== asked.changes[name],
  });
  const names = Object.keys(accepted) as InputName[];
  const suggested = [...new Set([...values.suggested, ...names])];
  return { ...values, ...(accepted as Partial<Inputs>), suggested };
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
