import { memo, type ReactElement } from 'react';

import { isGarment } from '@almirah/core/schemas';
import type { Fit, RankedPiece } from '@almirah/core/wardrobe/stylist';

import { PictureTile } from '../../components';
import { useRow } from '../../hooks';
import { ItemPicture } from '../pictures';

import { awayLabel } from './AwayBadge';

interface Props extends RankedPiece {
  width: number;
  chosen?: boolean;
  onPress: (itemId: string) => void;
}

const FIT_LABELS: Record<Fit, string> = {
  best: 'Best match',
  great: 'Great',
  good: 'Good',
  fair: 'Fair',
  clash: 'Clashes',
  occasion: 'Not for this',
  home: 'Stays home',
  child: 'A child’s',
  warm: 'Too warm',
  light: 'Too light',
  wet: 'Not in rain',
};

/** A garment, and how well it goes with the pieces chosen so far. */
export const RankedTile = memo(function RankedTile({
  itemId,
  fit,
  width,
  chosen,
  onPress,
}: Props): ReactElement | null {
  const item = useRow('items', itemId);
  if (!item || !isGarment(item)) return null;
  const note = awayLabel(item) ?? (fit && FIT_LABELS[fit]);
  return (
    <PictureTile
      role={chosen === undefined ? 'button' : 'checkbox'}
      label={note ? `${item.name}, ${note}` : item.name}
      caption={note ?? item.name}
      captionTone={chosen || fit === 'best' ? 'accent' : 'secondary'}
      selected={chosen}
      width={width}
      onPress={() => onPress(itemId)}
    >
      <ItemPicture item={item} />
    </PictureTile>
  );
});
