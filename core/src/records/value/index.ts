export * from './bookValue';
export * from './currentValue';
export * from './standing';
