import type { ReactElement } from 'react';

import { formatCount } from '@almirah/core/basics/text';

import { Text } from '../../components';

/** Follows the name of an item that stands for several things. */
export function QuantityMark({
  quantity,
}: {
  quantity: number;
}): ReactElement | null {
  return quantity > 1 ? (
    <Text tone="secondary">×{formatCount(quantity)}</Text>
  ) : null;
}
