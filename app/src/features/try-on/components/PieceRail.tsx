import { View } from 'react-native';
import type { ReactElement } from 'react';

import { type Garment, MAX_PIECES } from '@almirah/core/schemas';

import { AddTile, PictureTile } from '../../../components';
import { ItemPicture } from '../../../shared/pictures';
import { makeStyles, space } from '../../../theme';

interface Props {
  pieces: Garment[];
  selectedId: string | undefined;
  /** Along the top, to leave a flat lay the whole width. */
  across: boolean;
  disabled: boolean;
  onSelect: (itemId: string) => void;
  onAdd: () => void;
}

const TILE = 50;

export function PieceRail({
  pieces,
  selectedId,
  across,
  disabled,
  onSelect,
  onAdd,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label="Pieces tried on"
      style={[styles.rail, across && styles.across]}
    >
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
  rail: { alignSelf: 'flex-start', padding: space.sm, gap: space.xs },
  across: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap' },
  add: { width: TILE, height: TILE, backgroundColor: colours.canvas },
}));
