import { type ReactElement, useState } from 'react';

import { fold, plural } from '@almirah/core/basics/text';
import {
  boxLabelsOf,
  type Contents,
  nextBoxLabel,
} from '@almirah/core/belongings/lists';
import { listEntrySchema } from '@almirah/core/schemas';

import { Button, Card, Icon, Row, Sheet, TextField } from '../../../components';
import { useCurrentBox } from '../hooks/useCurrentBox';

interface Props {
  title: string;
  contents: Contents;
  ticked?: string | null;
  onPick: (label: string | null) => unknown;
  onClose: () => void;
}

const MAX_LENGTH =
  listEntrySchema.shape.boxLabel.unwrap().maxLength ?? undefined;

export function BoxSheet({
  title,
  contents,
  ticked,
  onPick,
  onClose,
}: Props): ReactElement {
  const { list, sections } = contents;
  const [current] = useCurrentBox(list);
  const [typed, setTyped] = useState('');
  const labels = [...new Set(boxLabelsOf(list).concat(current ?? []))];
  const suggested = nextBoxLabel(current, labels);

  function pick(label: string | null): void {
    onPick(label);
    onClose();
  }

  function startBox(): void {
    const label = typed.trim() || suggested;
    pick(labels.find(known => fold(known) === fold(label)) ?? label);
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Card>
        <TextField
          stacked
          label="New box"
          placeholder={suggested}
          maxLength={MAX_LENGTH}
          value={typed}
          enterKeyHint="done"
          onChangeText={setTyped}
          onSubmitEditing={startBox}
          suffix={<Button label="Start" size="small" onPress={startBox} />}
        />
      </Card>
      <Card>
        {[...labels, null].map(label => (
          <Row
            key={label ?? ''}
            icon={label ? 'package-variant-closed' : 'package-variant-remove'}
            hue={label ? 'amber' : 'grey'}
            title={label ?? 'No box'}
            value={plural(
              sections.find(({ name }) => name === label)?.lines.length ?? 0,
              'item',
            )}
            trailing={
              label === ticked && (
                <Icon name="check" tone="accent" label="Current box" />
              )
            }
            chevron={false}
            onPress={() => pick(label)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
