import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { Likeness, Weighing } from '@almirah/core/wardrobe/shopping';

import { Card, Row, Text } from '../../../components';
import { useRowsById } from '../../../hooks';
import { ItemPicture, THUMBNAIL_SIDE } from '../../../shared/pictures';

const LIKENESS_LABELS: Record<Likeness, string> = {
  twin: 'Much the same',
  colour: 'Same colour',
  kind: 'Same kind',
};

export function AlikeCard({ alike }: Pick<Weighing, 'alike'>): ReactElement {
  const items = useRowsById('items');
  return (
    <Card title="Like it in your closet">
      {alike.length === 0 && (
        <Row icon="check" hue="green" title="You own nothing like it" />
      )}
      {alike.map(({ itemId, likeness }) => {
        const item = items[itemId];
        if (!item) return null;
        return (
          <Row
            key={itemId}
            title={item.name}
            subtitle={
              <Text tone={likeness === 'twin' ? 'warning' : 'secondary'}>
                {LIKENESS_LABELS[likeness]}
              </Text>
            }
            value={item.useCount > 0 ? plural(item.useCount, 'wear') : null}
            leading={<ItemPicture item={item} side={THUMBNAIL_SIDE} />}
          />
        );
      })}
    </Card>
  );
}
