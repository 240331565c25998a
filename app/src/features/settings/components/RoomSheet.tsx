import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import { create, diff, remove } from '@almirah/core/records';
import type { Room } from '@almirah/core/schemas';

import {
  ActionRow,
  Card,
  Sheet,
  TextField,
  useConfirm,
} from '../../../components';
import { useRows, useSave } from '../../../hooks';
import { nameError } from '../names';

interface Props {
  /** Left out for a new room. */
  room?: Room;
  itemCount: number;
  onClose(): void;
}

export function RoomSheet({ room, itemCount, onClose }: Props): ReactElement {
  const rooms = useRows('rooms');
  const save = useSave();
  const confirm = useConfirm();

  const { values, errors, isSubmitting, setFieldValue, submitForm } = useFormik(
    {
      initialValues: { name: room?.name ?? '' },
      validate({ name }) {
        const error = nameError(name, rooms, room);
        return error ? { name: error } : {};
      },
      async onSubmit(fields) {
        const change = room
          ? diff('rooms', room, fields)
          : create('rooms', fields);
        if (!change || (await save([change]))) onClose();
      },
    },
  );

  async function deleteRoom({ id, name }: Room): Promise<void> {
    const agreed = await confirm({
      title: `Delete “${name}”?`,
      message: itemCount
        ? `${plural(itemCount, 'item')} will be kept, with no room.`
        : undefined,
      action: 'Delete',
      destructive: true,
    });
    if (agreed && (await save([remove('rooms', id)]))) onClose();
  }

  return (
    <Sheet
      visible
      title={room ? 'Edit room' : 'New room'}
      onClose={onClose}
      confirm={{ label: 'Save', busy: isSubmitting, onPress: submitForm }}
    >
      <Card>
        <TextField
          stacked
          autoFocus
          label="Name"
          placeholder="Attic, hallway, shed…"
          value={values.name}
          error={errors.name}
          onChangeText={name =>
            setFieldValue('name', name, Boolean(errors.name))
          }
          onSubmitEditing={submitForm}
        />
      </Card>
      {room && (
        <Card>
          <ActionRow
            destructive
            label="Delete room"
            onPress={() => deleteRoom(room)}
          />
        </Card>
      )}
    </Sheet>
  );
}
