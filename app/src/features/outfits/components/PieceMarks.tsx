import { View } from 'react-native';
import { clamp } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';

import type { Frame } from '@almirah/core/wardrobe/collage';

import { IconButton } from '../../../components';
import { AwayBadge } from '../../../shared/garments';
import { type FramedPiece, frameStyle } from '../../../shared/looks';
import { makeStyles, radius, space, TOUCH } from '../../../theme';

interface Props extends FramedPiece {
  canvasSide: number;
  selected: boolean;
  locked: boolean;
  onToggleLock: () => void;
  /** The button opposite the lock, while the piece is selected. */
  children: ReactNode;
}

function grown(frame: Frame, by: number): Frame {
  const { left, top, width, height } = frame;
  return {
    ...frame,
    left: left - by,
    top: top - by,
    width: width + 2 * by,
    height: height + 2 * by,
  };
}

/** The badge may be wider than a small piece, so its box is larger. */
export function AwayMark({ piece, frame }: FramedPiece): ReactElement {
  const box = frameStyle({ ...grown(frame, space.xxl), turn: 0 });
  return (
    <View style={[box, useStyles().centre]}>
      <AwayBadge piece={piece} />
    </View>
  );
}

/** What is drawn over a piece: why it is away, its lock, and its selection. */
export function PieceMarks({
  piece,
  frame,
  canvasSide,
  selected,
  locked,
  onToggleLock,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const outline = grown(frame, space.xs);
  // The buttons sit on the top corners, but stay apart and on the canvas.
  const width = Math.min(canvasSide, Math.max(outline.width, TOUCH) + TOUCH);
  const centred = outline.left + (outline.width - width) / 2;
  const left = clamp(centred, 0, canvasSide - width);
  const top = Math.max(0, outline.top - TOUCH / 2);
  return (
    <>
      <AwayMark piece={piece} frame={frame} />
      {selected && <View style={[frameStyle(outline), styles.outline]} />}
      {(selected || locked) && (
        <View style={[styles.buttons, { left, top, width }]}>
          <IconButton
            icon={locked ? 'lock' : 'lock-open-variant-outline'}
            label={`Lock ${piece.name}`}
            variant="raised"
            selected={locked}
            onPress={onToggleLock}
          />
          {selected && children}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  outline: {
    borderWidth: 1.5,
    borderRadius: radius.md,
    borderColor: colours.accent,
    pointerEvents: 'none',
  },
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
