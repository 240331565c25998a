export { answerQuestion } from './answer';
export * from './conversation';
export type { Evidence } from './evidence';
export { preparations } from './preparations';
export { summarise } from './summary';
