export { estimateItem, estimateValue } from './estimate';
export type { Subject } from './subject';
