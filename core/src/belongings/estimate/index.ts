export { estimateItem, estimateValue } from './estimate';
export type { Particulars } from './particulars';
