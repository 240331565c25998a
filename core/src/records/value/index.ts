export * from './bookValue';
export * from './currentValue';
export * from './replacement';
export * from './standing';
