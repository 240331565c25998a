export * from '../../records/value';
export * from './curve';
export * from './idle';
export * from './ownershipCost';
export * from './series';
export * from './totals';
export * from './wearCost';
