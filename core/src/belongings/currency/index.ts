export * from './change';
export * from './readAmount';
