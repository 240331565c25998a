import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { plural } from '@almirah/core/basics/text';
import { TYPE_LABELS } from '@almirah/core/catalogue';
import { type Garment, OCCASIONS, type Outfit } from '@almirah/core/schemas';
import { garmentTypeOf } from '@almirah/core/wardrobe/pieces';

import { Button, Card, Row, Text } from '../../../../components';
import { awayLabel } from '../../../../shared/garments';
import { usePieces, useSaveOutfit } from '../../../../shared/looks';
import { ItemPicture } from '../../../../shared/pictures';
import { SwapSheet } from '../SwapSheet';

function PieceRow({
  piece,
  onSwap,
}: {
  piece: Garment;
  onSwap: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const away = awayLabel(piece);
  const type = garmentTypeOf(piece);
  const wears = plural(piece.useCount, 'wear');
  const facts = type ? `${TYPE_LABELS[type]} · ${wears}` : wears;
  return (
    <Row
      title={piece.name}
      subtitle={
        away ? (
          <Text tone="warning" weight="semibold">
            {away}
          </Text>
        ) : (
          facts
        )
      }
      leading={<ItemPicture item={piece} side={48} />}
      chevron={!away}
      accessory={
        away && (
          <Button
            size="small"
            variant="tinted"
            icon="swap-horizontal"
            label="Swap"
            accessibleName={`Swap ${piece.name}`}
            onPress={onSwap}
          />
        )
      }
      onPress={() => navigation.navigate('ItemDetail', { id: piece.id })}
    />
  );
}

export function OutfitPieces({ outfit }: { outfit: Outfit }): ReactElement {
  const saveOutfit = useSaveOutfit();
  const [swapping, setSwapping] = useState<Garment | null>(null);
  return (
    <Card title="Pieces">
      {usePieces(outfit.itemIds).map(piece => (
        <PieceRow
          key={piece.id}
          piece={piece}
          onSwap={() => setSwapping(piece)}
        />
      ))}
      {swapping && (
        <SwapSheet
          piece={swapping}
          itemIds={outfit.itemIds}
          conditions={{
            occasion: OCCASIONS.find(it => it === outfit.occasion),
          }}
          onSwap={itemId =>
            saveOutfit({
              outfitId: outfit.id,
              itemIds: outfit.itemIds.map(id =>
                id === swapping.id ? itemId : id,
              ),
            })
          }
          onClose={() => setSwapping(null)}
        />
      )}
    </Card>
  );
}
