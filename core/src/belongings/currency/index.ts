export * from './change';
export * from './readAmount';
export * from './relabel';
