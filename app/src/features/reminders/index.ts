export { ReminderRow } from './components/ReminderRow';
export { useReminderNotifications } from './hooks/useNotifications';
export { useDueReminders, useItemReminders } from './hooks/useReminders';
