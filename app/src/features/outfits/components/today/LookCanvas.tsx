import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Garment } from '@almirah/core/schemas';

import { Choice, IconButton } from '../../../../components';
import { useRow } from '../../../../hooks';
import {
  Collage,
  type DayConditions,
  frameStyle,
  useFramedPieces,
} from '../../../../shared/looks';
import { usePieceTip } from '../../hooks/usePieceTip';
import type { LookCard, TodayDeck } from '../../hooks/useTodayDeck';
import { PieceMarks } from '../PieceMarks';
import { SwapSheet } from '../SwapSheet';

interface Props {
  card: LookCard;
  deck: TodayDeck;
  conditions: DayConditions;
  side: number;
  isShown: boolean;
}

/** A look whose pieces can be tapped, to lock or swap them. */
export function LookCanvas({
  card,
  deck,
  conditions,
  side,
  isShown,
}: Props): ReactElement {
  const layout = useRow('outfits', card.entry?.outfitId)?.layout;
  const collage = { itemIds: card.itemIds, layout, width: side };
  const framed = useFramedPieces(collage);
  const { learn } = usePieceTip();
  const [selectedId, select] = useState<string | null>(null);
  const [swapping, setSwapping] = useState<Garment | null>(null);

  return (
    <View>
      <Collage {...collage} />
      {isShown && (
        <View role="group" aria-label="Pieces" style={StyleSheet.absoluteFill}>
          {framed.map(({ piece, frame }) => (
            <Choice
              key={piece.id}
              label={piece.name}
              selected={piece.id === selectedId}
              onPress={() => {
                select(piece.id === selectedId ? null : piece.id);
                learn();
              }}
              style={frameStyle(frame)}
            />
          ))}
        </View>
      )}
      {isShown &&
        framed.map(({ piece, frame }) => (
          <PieceMarks
            key={piece.id}
            piece={piece}
            frame={frame}
            canvasSide={side}
            selected={piece.id === selectedId}
            locked={deck.locked.includes(piece.id)}
            onToggleLock={() => deck.toggleLock(card, piece.id)}
          >
            {card.entry?.state !== 'worn' && (
              <IconButton
                icon="swap-horizontal"
                label={`Swap ${piece.name}`}
                variant="raised"
                onPress={() => setSwapping(piece)}
              />
            )}
          </PieceMarks>
        ))}
      {swapping && (
        <SwapSheet
          piece={swapping}
          itemIds={card.itemIds}
          conditions={conditions}
          onSwap={itemId => deck.swap(card, swapping.id, itemId)}
          onClose={() => setSwapping(null)}
        />
      )}
    </View>
  );
}
