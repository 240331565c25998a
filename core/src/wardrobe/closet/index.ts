export * from './browse';
export * from './insights';
export * from './labelling';
export * from './wearCost';
