import { type ReactElement, useState } from 'react';

import { plural } from '@almirah/core/basics/text';
import type { Garment, TripLook } from '@almirah/core/schemas';
import type { Trip } from '@almirah/core/wardrobe/trips';

import { Card, Row, Text } from '../../../components';
import { usePieces } from '../../../shared/looks';
import { ItemPicture, THUMBNAIL_SIDE } from '../../../shared/pictures';

import { StandInSheet } from './StandInSheet';

interface Props {
  trip: Trip;
  look: TripLook;
  onSwap: (itemId: string, forId: string) => unknown;
}

export function LookPieces({ trip, look, onSwap }: Props): ReactElement {
  const [swapping, setSwapping] = useState<Garment | null>(null);

  function sharingOf({ id }: Garment): string {
    const others = trip.looks.filter(it => it.itemIds.includes(id)).length - 1;
    return others > 0
      ? `Also in ${plural(others, 'other look')}`
      : 'Only for this look';
  }

  return (
    <Card>
      {usePieces(look.itemIds).map(piece => (
        <Row
          key={piece.id}
          label={`Swap ${piece.name}`}
          title={piece.name}
          subtitle={sharingOf(piece)}
          leading={<ItemPicture item={piece} side={THUMBNAIL_SIDE} />}
          trailing={<Text tone="accent">Swap</Text>}
          chevron={false}
          onPress={() => setSwapping(piece)}
        />
      ))}
      {swapping && (
        <StandInSheet
          piece={swapping}
          trip={trip}
          look={look}
          onSwap={itemId => onSwap(swapping.id, itemId)}
          onClose={() => setSwapping(null)}
        />
      )}
    </Card>
  );
}
