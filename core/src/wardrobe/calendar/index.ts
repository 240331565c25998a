export * from './month';
export * from './wearing';
