export * from './layers';
export * from './piece';
