export * from './browse';
export * from './calendar';
export * from './insights';
export * from './labelling';
export * from './wearCost';
