import { type ReactElement, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { frameOf } from '@almirah/core/wardrobe/collage';
import { type Rail, RAIL_LABELS } from '@almirah/core/wardrobe/pieces';

import { AddTile, IconButton, useCanvasSize } from '../../../../components';
import { frameStyle } from '../../../../shared/looks';
import type { Board } from '../../hooks/useBoard';
import { useBoardGestures } from '../../hooks/useBoardGestures';
import { PieceMarks } from '../PieceMarks';

import { BoardPiece } from './BoardPiece';

interface Props {
  board: Board;
  onRemove: (itemId: string) => void;
  onFill: (rail: Rail) => void;
}

export function BoardCanvas({ board, onRemove, onFill }: Props): ReactElement {
  const { pieces, placements, selected } = board;
  const { side, onLayout } = useCanvasSize();
  const targets = useMemo(
    () =>
      placements.map(placement => {
        const piece = pieces.find(({ id }) => id === placement.itemId)!;
        return { piece, placement, frame: frameOf(piece, placement, side) };
      }),
    [pieces, placements, side],
  );
  const { gesture, held, isHolding } = useBoardGestures({
    targets,
    selected,
    canvasSide: side,
    onPlace: board.place,
  });

  return (
    <View style={styles.room} onLayout={onLayout}>
      <View style={styles.centre}>
        <View style={{ width: side, height: side }}>
          <GestureDetector gesture={gesture}>
            <View
              collapsable={false}
              role="group"
              aria-label="Canvas"
              style={StyleSheet.absoluteFill}
            >
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={() => board.select(null)}
                style={StyleSheet.absoluteFill}
              />
              {board.gaps.map(({ rail, piece, placement }) => (
                <AddTile
                  key={rail}
                  label={`Add ${RAIL_LABELS[rail].one.toLowerCase()}`}
                  caption={
                    rail === 'accessory' ? undefined : RAIL_LABELS[rail].one
                  }
                  onPress={() => onFill(rail)}
                  style={frameStyle(frameOf(piece, placement, side))}
                />
              ))}
              {targets.map(target => (
                <BoardPiece
                  key={target.piece.id}
                  {...target}
                  canvasSide={side}
                  held={held}
                  onSelect={() => board.select(target.piece.id)}
                />
              ))}
            </View>
          </GestureDetector>
          <View style={[styles.marks, isHolding && styles.hidden]}>
            {targets.map(({ piece, frame }) => (
              <PieceMarks
                key={piece.id}
                piece={piece}
                frame={frame}
                canvasSide={side}
                selected={piece.id === selected?.itemId}
                locked={board.locked.includes(piece.id)}
                onToggleLock={() => board.toggleLock(piece.id)}
              >
                <IconButton
                  icon="close"
                  label={`Remove ${piece.name}`}
                  variant="raised"
                  onPress={() => onRemove(piece.id)}
                />
              </PieceMarks>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 190 },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marks: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
});
