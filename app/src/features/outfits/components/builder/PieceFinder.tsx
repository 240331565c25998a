import { type ReactElement, useMemo } from 'react';

import { closetOf } from '@almirah/core/wardrobe/closet';
import { idsOf } from '@almirah/core/wardrobe/pieces';

import { useRows } from '../../../../hooks';
import { ItemChooser } from '../../../../shared/items';

interface Props {
  excludeIds: string[];
  onChoose: (itemId: string) => void;
  onClose: () => void;
}

/** Searches a closet that is too large to scroll through in the tray. */
export function PieceFinder({ onChoose, ...chooser }: Props): ReactElement {
  const items = useRows('items');
  const filter = useMemo(() => ({ ids: idsOf(closetOf(items)) }), [items]);
  return (
    <ItemChooser
      {...chooser}
      visible
      single
      title="Find a piece"
      filter={filter}
      onChoose={ids => ids.forEach(onChoose)}
    />
  );
}
