import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import {
  type ReminderStanding,
  remindersThatAre,
} from '@almirah/core/belongings/reminders';

import {
  BarButton,
  Card,
  CardCell,
  EmptyState,
  Heading,
  listContent,
  LongList,
  PushedScreen,
} from '../../../components';
import { useRows, useRowsById, useToday } from '../../../hooks';
import { space } from '../../../theme';
import { NotificationsOff } from '../components/NotificationsOff';
import { ReminderRow } from '../components/ReminderRow';

const SECTIONS: [ReminderStanding, heading: string][] = [
  ['due', 'Due'],
  ['upcoming', 'Coming up'],
  ['silent', 'For things you no longer have'],
  ['done', 'Done'],
];

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const reminders = useRows('reminders');
  const items = useRowsById('items');
  const today = useToday();

  const lines = useMemo(
    () =>
      SECTIONS.flatMap(([standing, heading]) => {
        const section = remindersThatAre([standing], reminders, items, today);
        if (standing === 'done') section.reverse();
        return section.map((reminder, index) => ({
          reminder,
          heading: index === 0 ? heading : null,
          last: index === section.length - 1,
        }));
      }),
    [reminders, items, today],
  );
  const add = {
    label: 'Add reminder',
    onPress: () => navigation.navigate('ReminderForm'),
  };

  return (
    <PushedScreen
      title="Reminders"
      scroll={false}
      actions={<BarButton {...add} icon="plus" />}
    >
      <LongList
        data={lines}
        keyExtractor={({ reminder }) => reminder.id}
        contentContainerStyle={listContent}
        ListHeaderComponent={NotificationsOff}
        ListEmptyComponent={
          <Card>
            <EmptyState
              icon="bell-outline"
              title="No reminders"
              message="Set one for a service or a renewal. Warranties get theirs by themselves."
              action={{ ...add, label: 'Set a reminder' }}
            />
          </Card>
        }
        renderItem={({ item: { reminder, heading, last } }) => (
          <>
            {heading && (
              <View style={styles.heading}>
                <Heading label={heading} />
              </View>
            )}
            <CardCell first={heading !== null} last={last}>
              <ReminderRow reminder={reminder} showItem />
            </CardCell>
          </>
        )}
      />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
});
