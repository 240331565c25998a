export { type ItemHistory, TABLE_ENTITIES, type TableEntity } from '../schemas';
export { shownIn } from './amounts';
export { draftEdit } from './apply';
export { notFound } from './cascade';
export * from './changes';
export type { Clocks } from './clocks';
export { DEFINITIONS } from './definitions';
export {
  dependsOn,
  mediaKeysOf,
  mediaKeysOfRow,
  reachOf,
} from './dependencies';
export { diff } from './diff';
export { Draft, type Write } from './draft';
export { EditError } from './editError';
export { fieldsSchema } from './editSchemas';
export { EMPTY_HISTORY, marksOf, type Valuation, valuationOf } from './history';
export { firstEstimateId, newId, warrantyReminderId } from './ids';
export { ReferenceIndex } from './referenceIndex';
export { copyEdits } from './replica/copies';
export { applyEdit, makeEdit, replayEdits } from './replica/edits';
export { recoveryEdits, sparingDeletions } from './replica/recovery';
export {
  applyPages,
  emptyReplica,
  needsMonthlyPoints,
  type Replica,
} from './replica/replica';
export * from './replica/upgrade';
export { retimed } from './retime';
export { HEADROOM } from './rowLimits';
export { isGoneBy, plansWith, samePieces } from './rules/calendar';
export { freezeItem } from './rules/completion';
export { whyNotOn } from './rules/dates';
export { outfitsLostWith } from './rules/outfits';
export { SNOOZE_DAYS, snoozedUntil } from './rules/reminders';
export type { Presence, RecordSource } from './source';
export { starterChanges } from './starters';
export { acceptable } from './suggestions';
export { undoOf } from './undo';
export { checked, fieldLabel, parseEdit } from './validate';
export { SYNC_VERSION, upgradeEdit } from './versions';
