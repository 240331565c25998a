import type { ReactElement } from 'react';

import { typography } from '../../theme';
import { Stack, Text } from '..';

export default { title: 'Text' };

export function Variants(): ReactElement {
  const variants = Object.keys(typography) as (keyof typeof typography)[];
  return (
    <Stack gap="sm">
      {variants.map(variant => (
        <Text key={variant} variant={variant}>
          {variant} <Text tone="accent">$420</Text>
        </Text>
      ))}
    </Stack>
  );
}
