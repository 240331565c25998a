import { type ReactElement, useState } from 'react';

import { parseDecimal } from '@almirah/core/basics/money';
import { plural } from '@almirah/core/basics/text';
import { settingsSchema } from '@almirah/core/schemas';

import {
  Card,
  Chip,
  ChipRow,
  FieldRow,
  Sheet,
  TextField,
} from '../../../components';
import { useSave, useUser } from '../../../hooks';
import { useServices } from '../../../services';

const USUAL_DAYS = [30, 90, 180, 365];

function IdleDaysSheet({ onClose }: { onClose(): void }): ReactElement {
  const save = useSave();
  const { locale } = useServices().device;
  const [text, setText] = useState(String(useUser().idleDays));
  const [error, setError] = useState<string>();

  function type(next: string): void {
    setText(next);
    setError(undefined);
  }

  async function submit(): Promise<void> {
    const days = settingsSchema.shape.idleDays.safeParse(
      parseDecimal(text, locale) ?? 0,
    );
    if (days.error) return setError(days.error.issues[0]?.message);
    if (await save([{ op: 'settings', fields: { idleDays: days.data } }]))
      onClose();
  }

  return (
    <Sheet
      visible
      title="Idle after"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit }}
    >
      <ChipRow wrap label="Usual choices">
        {USUAL_DAYS.map(days => (
          <Chip
            key={days}
            label={plural(days, 'day')}
            selected={text === String(days)}
            onPress={() => type(String(days))}
          />
        ))}
      </ChipRow>
      <Card footer="An item counts as idle once it has gone unused for longer than this.">
        <TextField
          label="Days unused"
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          error={error}
          onChangeText={type}
          onSubmitEditing={submit}
        />
      </Card>
    </Sheet>
  );
}

export function IdleDaysField(): ReactElement {
  const shown = plural(useUser().idleDays, 'day');
  const [editing, setEditing] = useState(false);
  return (
    <>
      <FieldRow
        label="Idle after"
        value={shown}
        onPress={() => setEditing(true)}
      />
      {editing && <IdleDaysSheet onClose={() => setEditing(false)} />}
    </>
  );
}
