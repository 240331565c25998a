import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { Garment } from '@almirah/core/schemas';
import { costPerWear } from '@almirah/core/wardrobe/closet';

import { Card } from '../../../../components';
import { useMoney, useUser } from '../../../../hooks';
import { ItemRow } from '../../../../shared/items';

export function WearCostCard({
  title,
  garments,
}: {
  title: string;
  garments: Garment[];
}): ReactElement | null {
  const money = useMoney(useUser().currency);
  if (garments.length === 0) return null;
  return (
    <Card title={title}>
      {garments.map(garment => (
        <ItemRow
          key={garment.id}
          item={garment}
          caption={plural(garment.useCount, 'wear')}
          value={money(costPerWear(garment) ?? 0, 'exact')}
          valueCaption="per wear"
        />
      ))}
    </Card>
  );
}
