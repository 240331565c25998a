export { answerQuestion } from './answer';
export * from './conversation';
export type { Household } from './household';
export { summarise } from './summary';
export { CHIPS } from './topics';
