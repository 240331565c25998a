export * from './wearing';
