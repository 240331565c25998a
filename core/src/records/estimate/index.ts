export { estimateItem, type Estimates, estimateValue } from './estimate';
export { estimateIn, replacementCost, resaleValue } from './figures';
export type { Particulars } from './subject';
