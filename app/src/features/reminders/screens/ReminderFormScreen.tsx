import { type ReactElement, useState } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useFormik } from 'formik';

import { addDays, addMonths, type Day } from '@almirah/core/basics/dates';
import {
  create,
  diff,
  remove,
  warrantyReminderId,
} from '@almirah/core/records';
import { reminderSchema } from '@almirah/core/schemas';

import {
  ActionRow,
  Card,
  Chip,
  ChipRow,
  DateField,
  ModalScreen,
  SelectField,
  TextField,
  useConfirm,
} from '../../../components';
import { useRow, useSave, useToday } from '../../../hooks';
import { ItemField } from '../components/ItemField';
import { KIND_OPTIONS } from '../kinds';

const SHORTCUTS: [label: string, from: (today: Day) => Day][] = [
  ['Tomorrow', today => addDays(today, 1)],
  ['In a week', today => addDays(today, 7)],
  ['In a month', today => addMonths(today, 1)],
  ['In 6 months', today => addMonths(today, 6)],
  ['In a year', today => addMonths(today, 12)],
];

type Props = StaticScreenProps<{ id?: string; itemId?: string } | undefined>;

export function ReminderFormScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const save = useSave();
  const confirm = useConfirm();
  const today = useToday();
  const [original] = useState(useRow('reminders', route.params?.id));

  const { values, errors, dirty, isSubmitting, setFieldValue, submitForm } =
    useFormik({
      initialValues: {
        note: original?.note ?? '',
        kind:
          original?.kind ?? (route.params?.itemId ? 'maintenance' : 'custom'),
        itemId: original?.itemId ?? route.params?.itemId ?? null,
        dueDate: original?.dueDate ?? addDays(today, 7),
      } as const,
      validate({ note, kind }) {
        const { error, data } = reminderSchema.shape.note.safeParse(note);
        if (error) return { note: error.issues[0]?.message };
        return kind === 'custom' && !data
          ? { note: 'Say what to remember' }
          : {};
      },
      validateOnChange: false,
      async onSubmit(fields) {
        // A new date makes a done or snoozed reminder a live one again.
        const state = fields.dueDate === original?.dueDate ? undefined : 'open';
        const change = original
          ? diff('reminders', original, { ...fields, state })
          : create('reminders', fields);
        if (!change || (await save([change], { message: 'Reminder saved' })))
          navigation.goBack();
      },
    });

  const { itemId } = values;
  const warranty = useRow('reminders', itemId && warrantyReminderId(itemId));
  const replaces =
    values.kind === 'warranty' && warranty && warranty.id !== original?.id;

  async function deleteReminder(id: string): Promise<void> {
    const question = {
      title: 'Delete this reminder?',
      action: 'Delete',
      destructive: true,
    };
    if ((await confirm(question)) && (await save([remove('reminders', id)])))
      navigation.goBack();
  }

  return (
    <ModalScreen
      title="Reminder"
      dirty={dirty}
      confirm={{ label: 'Save', busy: isSubmitting, onPress: submitForm }}
    >
      <Card>
        <TextField
          multiline
          autoFocus={!original}
          label="Remind me to"
          placeholder="Service it, renew the policy…"
          value={values.note}
          error={errors.note}
          onChangeText={note =>
            setFieldValue('note', note, Boolean(errors.note))
          }
        />
        <SelectField
          label="Kind"
          value={values.kind}
          options={KIND_OPTIONS}
          hint={replaces ? 'This replaces the item’s warranty reminder.' : null}
          onChange={kind => setFieldValue('kind', kind, Boolean(errors.note))}
        />
        <ItemField
          itemId={itemId}
          onChange={id => setFieldValue('itemId', id)}
        />
      </Card>

      <Card>
        <DateField
          label="Due"
          value={values.dueDate}
          onChange={day => setFieldValue('dueDate', day)}
        />
      </Card>
      <ChipRow wrap label="Quick dates">
        {SHORTCUTS.map(([label, from]) => (
          <Chip
            key={label}
            label={label}
            selected={values.dueDate === from(today)}
            onPress={() => setFieldValue('dueDate', from(today))}
          />
        ))}
      </ChipRow>

      {original && (
        <Card>
          {itemId && !dirty && (
            <ActionRow
              label="Show item"
              onPress={() => navigation.navigate('ItemDetail', { id: itemId })}
            />
          )}
          <ActionRow
            destructive
            label="Delete reminder"
            onPress={() => deleteReminder(original.id)}
          />
        </Card>
      )}
    </ModalScreen>
  );
}
