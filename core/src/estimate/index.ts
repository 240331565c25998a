export { estimateItem, estimateValue } from './estimate';
export { replacementCost } from './replacement';
export type { Subject } from './subject';
