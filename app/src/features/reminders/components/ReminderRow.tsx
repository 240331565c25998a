import { useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDay, relativeDay } from '@almirah/core/basics/dates';
import { reminderTitle, standingOf } from '@almirah/core/belongings/reminders';
import type { Reminder } from '@almirah/core/schemas';

import { IconButton, IconTile, Row, Text } from '../../../components';
import { useRowsById, useToday } from '../../../hooks';
import { ItemPicture } from '../../../shared/pictures';
import { useReminderActions } from '../hooks/useReminderActions';
import { KIND_LOOKS } from '../kinds';

/** Any narrower, and a picture and two buttons leave the words no room. */
const ROOM_FOR_PICTURE = 360;
const PICTURE_SIDE = 40;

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
  const title = reminderTitle(reminder, items, today);
  const item = showItem && itemId ? items[itemId] : undefined;
  const spoken = item ? `${title}, ${item.name}` : title;
  const picture = item ? (
    <ItemPicture item={item} side={PICTURE_SIDE} />
  ) : (
    <IconTile
      {...KIND_LOOKS[kind]}
      size={showItem ? PICTURE_SIDE : undefined}
    />
  );

  // A warranty's title holds a date of its own.
  const [due, later] =
    kind === 'warranty' ? ['Reminder due', 'Reminder on '] : ['Due', ''];
  const when =
    standing === 'due' ? (
      <Text tone={dueDate < today ? 'destructive' : 'warning'}>
        {due} {relativeDay(dueDate, today)}
      </Text>
    ) : (
      (state === 'snoozed' ? 'Snoozed until ' : later) + formatDay(dueDate)
    );

  return (
    <Row
      leading={width / fontScale >= ROOM_FOR_PICTURE ? picture : undefined}
      title={title}
      subtitle={
        <>
          {item && `${item.name}\n`}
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
              label={`${snooze.label}: ${spoken}`}
              disabled={snooze.disabled}
              onPress={snooze.onPress}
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
