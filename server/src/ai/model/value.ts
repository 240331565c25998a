import { z } from 'zod';

import { toMajor, toMinor } from '@almirah/core/basics/money';
import type { Particulars } from '@almirah/core/belongings/estimate';
import {
  confidence,
  type Estimate,
  MAX_AMOUNT_MINOR,
  type ValueResponse,
} from '@almirah/core/schemas';

import type { Job } from '../provider';
import type { TextModelSettings } from '../settings';

import { oneOf, prose } from './answerFields';
import { complete } from './completion';
import { ModelFailure } from './failure';

const INSTRUCTIONS = `You value a person's belongings. Give three figures for the item, each for its whole quantity:
- value: what it is worth today, at its age and in its condition.
- resale: what a private buyer would pay for it.
- replacement: what a new equivalent costs today.
Each is an object with:
- basis: one short sentence on what the figure rests on.
- amount: a number in the given currency, written as on a price tag (never in cents).
- confidence: low, med or high. Use high only if you know this exact product's prices.`;

const figure = z.object({
  basis: prose(200),
  amount: z.number(),
  confidence: oneOf(confidence.options),
});
const answer = z.object({ value: figure, resale: figure, replacement: figure });

export async function value(
  settings: TextModelSettings,
  subject: Particulars,
  job: Job,
): Promise<ValueResponse> {
  const { category, purchasePriceMinor: price = null, ...facts } = subject;
  const { currency } = subject;
  const data = {
    ...facts,
    category: category?.name ?? null,
    pricePaid: price === null ? null : toMajor(price, currency),
  };
  const figures = await complete(
    settings,
    { name: 'value', instructions: INSTRUCTIONS, data, answer },
    job,
  );
  if (figures.replacement.amount === 0) {
    throw new ModelFailure('unreadable', 'It priced a new one at nothing');
  }

  function estimate(given: z.infer<typeof figure>): Estimate {
    const amountMinor = toMinor(given.amount, currency);
    if (amountMinor < 0 || amountMinor > MAX_AMOUNT_MINOR) {
      throw new ModelFailure('unreadable', 'An amount is out of range');
    }
    const basis = given.basis || 'The model gave no reason.';
    return { amountMinor, basis, confidence: given.confidence ?? 'low' };
  }

  return {
    value: estimate(figures.value),
    resale: estimate(figures.resale),
    replacement: estimate(figures.replacement),
    source: 'model',
  };
}
