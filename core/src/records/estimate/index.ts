export { estimateItem, type Estimates, estimateValue } from './estimate';
export { replacementCost, resaleValue } from './figures';
export type { Particulars } from './subject';
