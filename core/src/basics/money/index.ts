export * from './arithmetic';
export * from './currencies';
export * from './format';
export * from './parse';
