import { type ReactElement, useState } from 'react';

import type { Contents } from '@almirah/core/belongings/lists';

import { type Action, type Selection, SelectionBar } from '../../../components';
import { useListActions } from '../hooks/useListActions';
import type { ShownEntries } from '../hooks/useShownEntries';

import { BoxSheet } from './BoxSheet';

interface Props {
  contents: Contents;
  shown: ShownEntries;
  selection: Selection;
}

export function SelectedEntries({
  contents,
  shown,
  selection,
}: Props): ReactElement {
  const { setPacked, putInBox, takeOff } = useListActions(contents);
  const [choosingBox, setChoosingBox] = useState(false);
  const lines = [...contents.lines, ...contents.gone].filter(({ itemId }) =>
    selection.ids.has(itemId),
  );
  const inSight = shown.cells.filter(({ key }) => selection.ids.has(key));
  const packed = lines.length > 0 && lines.every(line => line.packed);

  async function finish(saving: Promise<boolean>): Promise<void> {
    if (await saving) selection.stop();
  }

  const packing: Action[] = [
    {
      label: 'Move to box',
      icon: 'package-variant',
      onPress: () => setChoosingBox(true),
    },
    {
      label: packed ? 'Unpack' : 'Pack',
      icon: packed ? 'circle-outline' : 'check-circle-outline',
      onPress: () => finish(setPacked(lines, !packed)),
    },
  ];
  const remove: Action = {
    label: 'Remove',
    icon: 'playlist-remove',
    onPress: () => finish(takeOff(lines)),
  };

  return (
    <>
      <SelectionBar
        count={lines.length}
        hidden={lines.length - inSight.length}
        onCancel={selection.stop}
        actions={
          contents.list.type === 'moving' ? [...packing, remove] : [remove]
        }
      />
      {choosingBox && (
        <BoxSheet
          title="Move to box"
          contents={contents}
          onPick={label => finish(putInBox(lines, label))}
          onClose={() => setChoosingBox(false)}
        />
      )}
    </>
  );
}
