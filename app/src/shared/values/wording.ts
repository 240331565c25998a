import { CONFIDENCE_LABELS } from '@almirah/core/belongings/browse';
import type { Estimate } from '@almirah/core/schemas';

import type { Money } from '../../hooks';

/** "Low confidence: $150 to $1,700". A model's estimate has no range. */
export function doubtText(
  { confidence, lowMinor, highMinor }: Estimate,
  money: Money,
): string {
  const label = CONFIDENCE_LABELS[confidence];
  return lowMinor === undefined || highMinor === undefined
    ? label
    : `${label}: ${money(lowMinor)} to ${money(highMinor)}`;
}
