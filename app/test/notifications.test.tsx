import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { AlarmType, EventType } from '@notifee/react-native';

import { notifications } from '../src/native/notifications';

test('only future notifications are scheduled, to wake an idle phone, and a name stays text', async () => {
  const words = { title: 'Due', body: '<b>Lamp' };
  await notifications.schedule([
    { id: 'past', at: Date.now() - 1000, ...words },
    { id: 'future', at: Date.now() + 3_600_000, ...words },
  ]);
  const { createTriggerNotification } = NativeModules.NotifeeApiModule;
  expect(createTriggerNotification.mock.calls).toMatchObject([
    [
      {
        id: 'future',
        body: Platform.OS === 'android' ? '&lt;b>Lamp' : '<b>Lamp',
      },
      { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    ],
  ]);
});

test('a tap that launches the app is delivered once it listens', () => {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification: { data: { itemId: 'lamp' } } },
  });
  const listener = jest.fn();
  notifications.onOpen(listener)();
  notifications.onOpen(listener);
  expect(listener.mock.calls).toEqual([[{ itemId: 'lamp' }]]);
});
