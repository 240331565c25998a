import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

import type { Notifications } from '../services';

type Listener = Parameters<Notifications['onOpen']>[0];

let listener: Listener | null = null;
/** A tap that came before the app was ready to show anything. */
let waitingTap: Notification | null = null;

function open(notification: Notification): void {
  const itemId = notification.data?.itemId;
  waitingTap = listener ? null : notification;
  listener?.(typeof itemId === 'string' ? { itemId } : {});
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification)
    open(detail.notification);
}

/** Android reads a notification's words as HTML. */
function asText(words: string): string {
  return Platform.OS === 'android'
    ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : words;
}

// Between them these two report every tap, the one that launches the app too.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

export const notifications: Notifications = {
  async askPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async schedule(plan) {
    if (plan.length === 0) return notifee.cancelAllNotifications();
    await notifee.cancelTriggerNotifications();
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: 'Reminders',
      sound: 'default',
    });
    for (const { id, at, title, body, itemId } of plan) {
      // notifee refuses a time that has passed.
      if (at <= Date.now()) continue;
      await notifee.createTriggerNotification(
        {
          id,
          title: asText(title),
          body: asText(body),
          data: itemId ? { itemId } : {},
          ios: { sound: 'default' },
          android: {
            channelId,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          // The default waits for an idle Android phone to wake, and an exact
          // alarm needs a permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  },

  onOpen(next) {
    listener = next;
    if (waitingTap) open(waitingTap);
    return () => {
      listener = null;
    };
  },
};
