export { answerQuestion } from './answer';
export type { Household } from './household';
export { summarise } from './summary';
export { CHIPS } from './topics';
