import { ReminderFormScreen } from './screens/ReminderFormScreen';
import { RemindersScreen } from './screens/RemindersScreen';

export { ReminderRow } from './components/ReminderRow';
export { useReminderNotifications } from './hooks/useNotifications';
export { useDueReminders, useItemReminders } from './hooks/useReminders';

export const remindersRoutes = {
  pushed: { Reminders: () => RemindersScreen },
  modals: { ReminderForm: () => ReminderFormScreen },
};
