import type { ReactElement } from 'react';

import { STATUS_LABELS } from '@almirah/core/belongings/browse';
import { type Piece, unavailability } from '@almirah/core/wardrobe/pieces';

import { Badge } from '../../components';

/** Why a piece cannot be worn, or null when it can. */
export function awayLabel(piece: Piece): string | null {
  const reason = unavailability(piece);
  return reason && (reason === 'laundry' ? 'Laundry' : STATUS_LABELS[reason]);
}

export function AwayBadge({ piece }: { piece: Piece }): ReactElement | null {
  const label = awayLabel(piece);
  const icon = piece.status === 'active' ? 'washing-machine' : 'export';
  return label ? <Badge tone="overlay" icon={icon} label={label} /> : null;
}
