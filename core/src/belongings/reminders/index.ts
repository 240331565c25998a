export { planDigests } from './digests';
export {
  REMINDER_LABELS,
  type ReminderStanding,
  remindersThatAre,
  reminderTitle,
  SNOOZE_DAYS,
  snoozedUntil,
  standingOf,
} from './due';
