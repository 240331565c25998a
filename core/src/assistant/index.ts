export { answerQuestion } from './answer';
export * from './conversation';
export type { Evidence } from './evidence';
export { summarise } from './summary';
