import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PIECES, MIN_PIECES, type Placement } from '@almirah/core/schemas';

import {
  type Action,
  Badge,
  Chip,
  IconButton,
  type IconName,
  Stack,
} from '../../../../components';
import { space } from '../../../../theme';
import type { Board } from '../../hooks/useBoard';
import type { BoardStyling } from '../../hooks/useBoardStyling';

import { WeatherMenu } from './WeatherMenu';

type Tool = Action & { icon: IconName; repeats?: boolean };

/** What one press does: a share of the canvas, a size factor, and degrees. */
const STEP = { move: 0.04, size: 1.12, turn: 10 };

function Tools({ tools }: { tools: Tool[] }): ReactElement[] {
  return tools.map(tool => (
    <IconButton key={tool.icon} {...tool} variant="raised" />
  ));
}

/** A button for everything that fingers can do to the selected piece. */
function PieceTools({
  board,
  placement,
}: {
  board: Board;
  placement: Placement;
}): ReactElement {
  const [moving, setMoving] = useState(false);
  const { itemId, x, y, size, turn } = placement;
  const nudge = (
    icon: IconName,
    label: string,
    change: Partial<Placement>,
  ): Tool => ({
    icon,
    label,
    repeats: true,
    onPress: () => board.place({ ...placement, ...change }),
  });
  const isInFront = board.placements[board.placements.length - 1] === placement;
  const shaping: Tool[] = [
    nudge('magnify-minus-outline', 'Smaller', { size: size / STEP.size }),
    nudge('magnify-plus-outline', 'Larger', { size: size * STEP.size }),
    nudge('rotate-left', 'Turn left', { turn: turn - STEP.turn }),
    nudge('rotate-right', 'Turn right', { turn: turn + STEP.turn }),
    {
      icon: 'cursor-move',
      label: 'Move and reorder',
      onPress: () => setMoving(true),
    },
  ];
  const placing: Tool[] = [
    nudge('arrow-left', 'Move left', { x: x - STEP.move }),
    nudge('arrow-up', 'Move up', { y: y - STEP.move }),
    nudge('arrow-down', 'Move down', { y: y + STEP.move }),
    nudge('arrow-right', 'Move right', { x: x + STEP.move }),
    isInFront
      ? {
          icon: 'arrange-send-backward',
          label: 'Send to back',
          onPress: () => board.restack(itemId, 'back'),
        }
      : {
          icon: 'arrange-bring-forward',
          label: 'Bring to front',
          onPress: () => board.restack(itemId, 'front'),
        },
  ];
  return (
    <Stack row justify="center" style={styles.strip}>
      <Tools tools={moving ? placing : shaping} />
      <IconButton
        icon="check"
        label="Done"
        variant="filled"
        onPress={() => board.select(null)}
      />
    </Stack>
  );
}

export function BoardTools({
  board,
  onFind,
  styling,
}: {
  board: Board;
  onFind: () => void;
  styling: BoardStyling;
}): ReactElement {
  const { selected, pieces } = board;
  if (selected)
    return (
      <PieceTools key={selected.itemId} board={board} placement={selected} />
    );
  const count =
    pieces.length < MIN_PIECES
      ? `Choose ${MIN_PIECES} to ${MAX_PIECES} pieces`
      : `${pieces.length} of ${MAX_PIECES}`;
  const tidy: Tool = {
    icon: 'view-quilt-outline',
    label: 'Tidy up',
    onPress: board.tidy,
  };
  const find: Tool = {
    icon: 'magnify',
    label: 'Find a piece',
    onPress: onFind,
  };
  const shuffle: Tool = {
    icon: 'shuffle-variant',
    label: 'Shuffle',
    onPress: styling.shuffle,
  };
  return (
    <Stack row wrap align="center" justify="flex-end" style={styles.strip}>
      <View aria-live="polite" style={styles.count}>
        <Badge tone="overlay" label={count} />
      </View>
      {styling.keepBoth ? (
        <Chip tinted {...styling.keepBoth} />
      ) : (
        <WeatherMenu value={styling.conditions} onChange={styling.setSky} />
      )}
      <Stack row>
        <Tools tools={board.layout ? [tidy, find, shuffle] : [find, shuffle]} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
    marginTop: -space.sm,
  },
  count: { flexGrow: 1, paddingLeft: space.sm },
});
