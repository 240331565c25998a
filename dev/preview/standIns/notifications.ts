import type { Notifications } from '../../../app/src/services';
import { NOTIFICATION_CHANNEL } from '../switches';

/** The plan is kept where the dev controls can list it and tap an entry. */
export const notifications: Notifications = {
  askPermission: async () => true,
  schedule: async plan =>
    localStorage.setItem(NOTIFICATION_CHANNEL, JSON.stringify(plan)),
  onOpen(listener) {
    const channel = new BroadcastChannel(NOTIFICATION_CHANNEL);
    channel.onmessage = event => listener(event.data);
    return () => channel.close();
  },
};
