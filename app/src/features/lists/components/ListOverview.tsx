import type { ReactElement } from 'react';

import { formatCount } from '@almirah/core/basics/text';
import {
  type AmountField,
  type Contents,
  particularsOf,
  totalsOf,
} from '@almirah/core/belongings/lists';

import { Card, Divider, Stack, Stat } from '../../../components';
import { useServices } from '../../../services';

import { ListTitle, PackingProgress } from './ListParts';

export function ListOverview({
  contents,
}: {
  contents: Contents;
}): ReactElement {
  const { list, lines, sections } = contents;
  const { locale } = useServices().device;
  const boxes = sections.filter(section => section.name).length;
  const total = (field: AmountField): string =>
    totalsOf(lines, field, locale, 'whole').join('\n+ ') || '–';

  return (
    <Card padded>
      <Stack gap="md">
        <ListTitle list={list} details={particularsOf(list)} />
        {lines.length > 0 && (
          <>
            <Divider />
            <Stack row wrap gap="sm">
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
          </>
        )}
        <PackingProgress contents={contents} />
      </Stack>
    </Card>
  );
}
