export {
  bookValue,
  type BookWorking,
  bookWorking,
  currentAmount,
  type CurrentValue,
  currentValue,
  isEstimate,
  type MarksOf,
  POINT_LABELS,
  VALUE_LIFE_DAYS,
  VALUE_SOURCE_LABELS,
} from '../../records/value';
export * from './curve';
export * from './idle';
export * from './ownershipCost';
export * from './totals';
