export * from './missing';
export * from './month';
export * from './wearing';
