export type { ById } from '../store';
export { type Account, localValue } from '../sync';
export * from './account';
export * from './records';
export * from './useCapabilities';
export * from './useLocalValue';
export * from './usePictureUri';
export * from './useRequest';
export * from './useSave';
