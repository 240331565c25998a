import { useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDay, relativeDay } from '@almirah/core/dates';
import {
  reminderTitle,
  SNOOZE_DAYS,
  standingOf,
} from '@almirah/core/reminders';
import type { Reminder } from '@almirah/core/schemas';

import { IconButton, Row, Text } from '../../../components';
import { useRowsById, useToday } from '../../../hooks';
import { useReminderActions } from '../hooks/useReminderActions';
import { KIND_LOOKS } from '../kinds';

/** Any narrower, and the icon and two buttons leave the words no room. */
const ROOM_FOR_ICON = 360;

interface Props {
  reminder: Reminder;
  showItem?: boolean;
}

export function ReminderRow({ reminder, showItem }: Props): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const items = useRowsById('items');
  const today = useToday();
  const { finish, snooze, reopen } = useReminderActions(reminder);

  const { id, itemId, kind, state, dueDate } = reminder;
  const standing = standingOf(reminder, items, today);
  const title = reminderTitle(reminder);
  const itemName = showItem && itemId ? items[itemId]?.name : undefined;
  const spoken = itemName ? `${title}, ${itemName}` : title;

  const when =
    standing === 'due' ? (
      <Text tone={dueDate < today ? 'destructive' : 'warning'}>
        Due {relativeDay(dueDate, today)}
      </Text>
    ) : (
      (state === 'snoozed' ? 'Snoozed until ' : '') + formatDay(dueDate)
    );

  return (
    <Row
      {...(width / fontScale >= ROOM_FOR_ICON && KIND_LOOKS[kind])}
      title={title}
      subtitle={
        <>
          {itemName && `${itemName}\n`}
          {when}
        </>
      }
      chevron={false}
      onPress={() => navigation.navigate('ReminderForm', { id })}
      accessory={
        standing === 'done' ? (
          <IconButton
            icon="check-circle"
            variant="quiet"
            label={`Reopen: ${spoken}`}
            onPress={reopen}
          />
        ) : (
          <>
            <IconButton
              icon="alarm-snooze"
              variant="plain"
              label={`Snooze ${SNOOZE_DAYS} days: ${spoken}`}
              onPress={snooze}
            />
            <IconButton
              icon="check"
              label={`Mark done: ${spoken}`}
              onPress={finish}
            />
          </>
        )
      }
    />
  );
}
