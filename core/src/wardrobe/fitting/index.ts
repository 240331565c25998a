export * from './corrections';
export * from './figure';
export * from './fitting';
export * from './layers';
