export { costPerWear } from '../../belongings/value';
export * from './browse';
export * from './insights';
export * from './occasions';
