export { SNOOZE_DAYS, snoozedUntil } from '../../records';
export { planDigests } from './digests';
export * from './due';
