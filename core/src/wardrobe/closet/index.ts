export * from './browse';
export * from './insights';
export * from './wearCost';
