export { createJournal, endOf, type Journal, type Stretch } from './journal';
export { type AccountStore, openStore, type State } from './openStore';
export {
  type Cache,
  editAdded,
  pulled,
  queueChanged,
  type QueuedEdit,
} from './records';
export * from './selectors';
export * from './shelf';
export {
  localValueSet,
  photoDropped,
  photosQueued,
  statusChanged,
  type SyncProblem,
} from './slices';
