export * from './filter';
export * from './group';
export * from './home';
export * from './labels';
export * from './sort';
