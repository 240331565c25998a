import type { ReactElement } from 'react';

import { type Contents, particularsOf, totalsOf } from '@almirah/core/lists';
import { formatCount } from '@almirah/core/text';

import {
  Card,
  Divider,
  IconTile,
  ProgressBar,
  Stack,
  Stat,
  Text,
} from '../../../components';
import { useServices } from '../../../services';
import { LIST_LOOKS } from '../listTypes';

import { packedText } from './ListRow';

export function ListOverview({
  contents,
}: {
  contents: Contents;
}): ReactElement {
  const { list, lines, sections } = contents;
  const { locale } = useServices().device;
  const { icon, hue } = LIST_LOOKS[list.type];
  const particulars = particularsOf(list).join(' · ');
  const packed = lines.filter(line => line.packed).length;
  const boxes = sections.filter(section => section.name).length;
  const total = (field: Parameters<typeof totalsOf>[1]): string =>
    totalsOf(lines, field, locale, 'whole').join('\n+ ') || '–';

  return (
    <Card padded>
      <Stack gap="md">
        <Stack row align="center" gap="md">
          {list.completedAt ? (
            <IconTile solid icon="check-bold" hue="green" size={44} />
          ) : (
            <IconTile solid icon={icon} hue={hue} size={44} />
          )}
          <Stack grow>
            <Text heading variant="title">
              {list.title}
            </Text>
            {particulars !== '' && (
              <Text variant="footnote" tone="secondary">
                {particulars}
              </Text>
            )}
          </Stack>
        </Stack>
        {lines.length > 0 && (
          <>
            <Divider />
            <Stack row gap="sm">
              <Stat label="Items" value={formatCount(lines.length)} />
              {list.type === 'moving' && <Stat label="Boxes" value={boxes} />}
              {list.type === 'donation' && (
                <Stat label="Paid" value={total('purchasePriceMinor')} />
              )}
              <Stat label="Value" value={total('valueMinor')} />
              {list.type === 'report' && (
                <Stat
                  label="To replace"
                  value={total('replacementCostMinor')}
                />
              )}
            </Stack>
            {list.type === 'moving' && (
              <Stack gap="xs">
                <ProgressBar label="Packed" value={packed / lines.length} />
                <Text variant="footnote" tone="secondary">
                  {packedText(contents)}
                </Text>
              </Stack>
            )}
          </>
        )}
      </Stack>
    </Card>
  );
}
