import { type ReactElement, useState } from 'react';

import { renamePaper } from '@almirah/core/belongings/papers';
import { type Item, type Paper, paperSchema } from '@almirah/core/schemas';

import { Card, Chip, ChipRow, Sheet, TextField } from '../../../components';
import { useSave } from '../../../hooks';

interface Props {
  item: Item;
  paper: Paper;
  onClose: () => void;
}

const USUAL_NAMES = ['Receipt', 'Warranty', 'Valuation', 'Manual'];

export function RenameSheet({ item, paper, onClose }: Props): ReactElement {
  const save = useSave();
  const [text, setText] = useState(paper.name);
  const name = paperSchema.shape.name.safeParse(text);

  async function rename(): Promise<void> {
    if (name.success && (await save([renamePaper(item, paper, name.data)])))
      onClose();
  }

  return (
    <Sheet
      visible
      title="Rename"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: rename }}
    >
      <Card>
        <TextField
          stacked
          label="Name"
          selectTextOnFocus
          enterKeyHint="done"
          value={text}
          error={name.error?.issues[0]?.message}
          onChangeText={setText}
          onSubmitEditing={rename}
        />
      </Card>
      <ChipRow wrap label="Usual names">
        {USUAL_NAMES.map(usual => (
          <Chip
            key={usual}
            label={usual}
            selected={text === usual}
            onPress={() => setText(usual)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
