import { ReminderFormScreen } from './screens/ReminderFormScreen';
import { RemindersScreen } from './screens/RemindersScreen';

export const remindersRoutes = {
  pushed: { Reminders: RemindersScreen },
  modals: { ReminderForm: ReminderFormScreen },
};
