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

/** How much of a total is estimated. Empty when none is. */
export function estimatedText(
  {
    totalMinor,
    estimatedMinor,
  }: { totalMinor: number; estimatedMinor: number },
  money: Money,
): string {
  if (estimatedMinor === 0) return '';
  const part = estimatedMinor === totalMinor ? 'All' : money(estimatedMinor);
  return `${part} of the value is estimated.`;
}
