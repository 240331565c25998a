export * from './accounts';
export * from './belongings';
export * from './media';
export * from './sync';
export * from './wardrobe';
