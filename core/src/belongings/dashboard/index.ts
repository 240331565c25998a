export * from './figures';
export type { CategorySlice } from './slices';
