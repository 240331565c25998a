import { View } from 'react-native';
import type { ReactElement } from 'react';

import { type Garment, MAX_PIECES } from '@almirah/core/schemas';

import { AddTile, PictureTile } from '../../../components';
import { makeStyles, space } from '../../../theme';
import { ItemPicture } from '../../pictures';

interface Props {
  pieces: Garment[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (itemId: string) => void;
  onAdd: () => void;
}

const TILE = 50;
/** The room that a full rail takes. */
export const RAIL = {
  width: TILE + space.sm,
  height: MAX_PIECES * (TILE + space.xs) + space.md,
};

export function PieceRail({
  pieces,
  selectedId,
  disabled,
  onSelect,
  onAdd,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Pieces tried on" style={styles.rail}>
      {pieces.map(piece => (
        <PictureTile
          key={piece.id}
          label={piece.name}
          width={TILE}
          selected={piece.id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(piece.id)}
        >
          <ItemPicture item={piece} size="thumb" />
        </PictureTile>
      ))}
      {pieces.length < MAX_PIECES && (
        <AddTile
          label="Add a piece"
          disabled={disabled}
          onPress={onAdd}
          style={styles.add}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  rail: { position: 'absolute', top: space.sm, left: space.sm, gap: space.xs },
  add: { width: TILE, height: TILE, backgroundColor: colours.canvas },
}));
