import { type ReactElement, useState } from 'react';

import { addDays, addMonths, type Day } from '@almirah/core/basics/dates';
import { type Item, itemSchema } from '@almirah/core/schemas';

import {
  Card,
  Chip,
  ChipRow,
  DateField,
  DISCARD_CHANGES,
  Sheet,
  TextField,
  useConfirm,
} from '../../../../components';
import { useToday } from '../../../../hooks';
import { useItemActions } from '../../../../shared/items';

interface Props {
  item: Item;
  onClose: () => void;
}

const MAX_LENGTH = itemSchema.shape.lentTo.unwrap().maxLength ?? undefined;

const USUAL_LOANS: Record<string, (today: Day) => Day> = {
  'A week': today => addDays(today, 7),
  'Two weeks': today => addDays(today, 14),
  'A month': today => addMonths(today, 1),
};

export function LoanSheet({ item, onClose }: Props): ReactElement {
  const today = useToday();
  const confirm = useConfirm();
  const { setStatus } = useItemActions();
  const [borrower, setBorrower] = useState(item.lentTo ?? '');
  const [lentUntil, setLentUntil] = useState(item.lentUntil);

  async function save(): Promise<void> {
    const lentTo = borrower.trim() || null;
    if (await setStatus([item], 'lent', { lentTo, lentUntil })) onClose();
  }

  async function close(): Promise<void> {
    const typed = borrower !== (item.lentTo ?? '');
    if (!typed || (await confirm(DISCARD_CHANGES))) onClose();
  }

  return (
    <Sheet
      visible
      title="Lend"
      onClose={close}
      confirm={{ label: 'Save', onPress: save }}
    >
      <Card
        footer={
          lentUntil
            ? 'A reminder falls due on that day.'
            : 'Choose a day to be reminded.'
        }
      >
        <TextField
          stacked
          label="Lent to"
          placeholder="Who has it?"
          autoCapitalize="words"
          autoFocus={!item.lentTo}
          maxLength={MAX_LENGTH}
          value={borrower}
          onChangeText={setBorrower}
        />
        <DateField
          clearable
          label="Due back"
          value={lentUntil}
          onChange={setLentUntil}
        />
      </Card>
      <ChipRow wrap label="Lent for">
        {Object.entries(USUAL_LOANS).map(([label, end]) => (
          <Chip
            key={label}
            label={label}
            selected={lentUntil === end(today)}
            onPress={() => setLentUntil(end(today))}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
