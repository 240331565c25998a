import type { ReactElement } from 'react';

import type { Outfit } from '@almirah/core/schemas';

import { Sheet } from '../../../components';

import { OutfitsView } from './OutfitsView';

interface Props {
  visible: boolean;
  title: string;
  onChoose: (outfit: Outfit) => unknown;
  onClose: () => void;
}

export function OutfitChooser({ onChoose, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet} scroll={false}>
      <OutfitsView
        onChoose={outfit => {
          onChoose(outfit);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
