import { type ReactElement, type ReactNode, useState } from 'react';

import { create, remove } from '@almirah/core/records';
import { type Garment, MIN_PIECES, type Occasion } from '@almirah/core/schemas';
import { setOccasion } from '@almirah/core/wardrobe/closet';
import { FOR_OCCASION } from '@almirah/core/wardrobe/stylist';

import {
  type Action,
  Button,
  PictureTile,
  Sheet,
  Stack,
  Text,
  useColumnWidth,
} from '../../components';
import { useSave } from '../../hooks';
import { space } from '../../theme';
import { ItemPicture } from '../pictures';

import { usePieces } from './usePieces';

interface Props {
  itemIds: string[];
  occasion: Occasion;
  onClose: () => void;
}

function NotForMeSheet({ itemIds, occasion, onClose }: Props): ReactElement {
  const save = useSave();
  const width = useColumnWidth(3, space.sm);

  function blame(piece: Garment): void {
    const { changes, undo } = setOccasion(piece, occasion, false);
    const message = `“${piece.name}” won’t be suggested for ${FOR_OCCASION[occasion]}`;
    onClose();
    void save(changes, { message, undo });
  }

  function dismiss(): void {
    const dismissal = create('dismissedLooks', { itemIds });
    onClose();
    void save([dismissal], {
      message: 'You’ll see fewer looks like this',
      undo: [remove('dismissedLooks', dismissal.id)],
    });
  }

  return (
    <Sheet visible title="Not for me" closeLabel="Cancel" onClose={onClose}>
      <Text tone="secondary" align="center">
        Is there a piece you wouldn’t choose for {FOR_OCCASION[occasion]}?
      </Text>
      <Stack row wrap gap="sm" justify="center">
        {usePieces(itemIds).map(piece => (
          <PictureTile
            key={piece.id}
            label={piece.name}
            caption={piece.name}
            width={width}
            onPress={() => blame(piece)}
          >
            <ItemPicture item={piece} />
          </PictureTile>
        ))}
      </Stack>
      {itemIds.length >= MIN_PIECES && (
        <Button
          variant="tinted"
          label="No, just not together"
          onPress={dismiss}
        />
      )}
    </Sheet>
  );
}

/** The action asks what is at fault in `sheet`, which the caller renders. */
export function useDismissAction(
  itemIds: string[],
  occasion: Occasion,
): { action: Action; sheet: ReactNode } {
  const [asking, setAsking] = useState(false);
  return {
    action: {
      label: 'Not for me',
      icon: 'thumb-down-outline',
      onPress: () => setAsking(true),
    },
    sheet: asking && (
      <NotForMeSheet
        itemIds={itemIds}
        occasion={occasion}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
