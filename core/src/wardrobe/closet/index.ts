export * from './browse';
export * from './insights';
export * from './occasions';
export * from './wearCost';
