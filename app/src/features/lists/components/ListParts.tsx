import type { ReactElement, ReactNode } from 'react';

import { formatCount } from '@almirah/core/basics/text';
import type { Contents } from '@almirah/core/belongings/lists';
import type { ItemList } from '@almirah/core/schemas';

import { IconTile, ProgressBar, Stack, Text } from '../../../components';
import { useLargeText } from '../../../theme';
import { LIST_LOOKS } from '../listTypes';

interface TitleProps {
  list: ItemList;
  details: string[];
  trailing?: ReactNode;
}

const COMPLETED = { icon: 'check-bold', hue: 'green' } as const;

export function ListTitle({
  list,
  details,
  trailing,
}: TitleProps): ReactElement {
  const { icon, hue } = list.completedAt ? COMPLETED : LIST_LOOKS[list.type];
  const largeText = useLargeText();
  return (
    <Stack row align="center" gap="md">
      {!largeText && <IconTile solid icon={icon} hue={hue} size={44} />}
      <Stack grow>
        <Text variant="headline">{list.title}</Text>
        {details.map(detail => (
          <Text key={detail} variant="footnote" tone="secondary">
            {detail}
          </Text>
        ))}
      </Stack>
      {trailing}
    </Stack>
  );
}

export function PackingProgress({
  contents: { list, lines },
}: {
  contents: Contents;
}): ReactElement | null {
  const isPacked = list.type === 'moving' || list.type === 'trip';
  if (!isPacked || lines.length === 0) return null;
  const packed = lines.filter(line => line.packed).length;
  return (
    <Stack row align="center" gap="md">
      <Stack grow>
        <ProgressBar label="Packed" value={packed / lines.length} />
      </Stack>
      <Text variant="footnote" tone="secondary">
        {formatCount(packed)} of {formatCount(lines.length)} packed
      </Text>
    </Stack>
  );
}
