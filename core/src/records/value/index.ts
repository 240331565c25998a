export * from './bookValue';
export * from './currentValue';
