import { type ReactElement, useState } from 'react';

import { create, diff, remove } from '@almirah/core/records';
import {
  type Item,
  type MaintenanceEntry,
  maintenanceEntrySchema,
} from '@almirah/core/schemas';

import { ActionRow, Card, DateField, TextField } from '../../../../components';
import { useSave, useToday } from '../../../../hooks';
import { AmountSheet } from '../../../../shared/values';

interface Props {
  item: Item;
  /** Left out for a new entry. */
  entry?: MaintenanceEntry;
  onClose: () => void;
}

export function MaintenanceSheet({
  item,
  entry,
  onClose,
}: Props): ReactElement {
  const save = useSave();
  const today = useToday();
  const [date, setDate] = useState(entry?.date ?? today);
  const [text, setText] = useState(entry?.note ?? '');
  const note = maintenanceEntrySchema.shape.note.safeParse(text);

  async function saveEntry(amountMinor: number | null): Promise<boolean> {
    if (!note.success) return false;
    const fields = { itemId: item.id, date, note: note.data, amountMinor };
    const change = entry
      ? diff('maintenanceEntries', entry, fields)
      : create('maintenanceEntries', fields);
    return change === null || save([change]);
  }

  function deleteEntry({
    id,
    itemId,
    date,
    note,
    amountMinor,
  }: MaintenanceEntry): void {
    onClose();
    save([remove('maintenanceEntries', id)], {
      message: 'Entry deleted',
      undo: [create('maintenanceEntries', { itemId, date, note, amountMinor })],
    });
  }

  return (
    <AmountSheet
      title="Maintenance"
      label="Cost"
      note="A cost is optional. It adds to the cost to own."
      currency={item.currency}
      amountMinor={entry?.amountMinor}
      dirty={text !== (entry?.note ?? '')}
      fields={
        <>
          <TextField
            stacked
            label="What was done"
            placeholder="New battery, yearly service…"
            autoFocus={!entry}
            value={text}
            error={note.error?.issues[0]?.message}
            onChangeText={setText}
          />
          <DateField
            label="Date"
            value={date}
            latest={today}
            onChange={day => setDate(day ?? today)}
          />
        </>
      }
      onSave={saveEntry}
      onClose={onClose}
    >
      {entry && (
        <Card>
          <ActionRow
            destructive
            label="Delete entry"
            onPress={() => deleteEntry(entry)}
          />
        </Card>
      )}
    </AmountSheet>
  );
}
