import { GiftSheet } from './GiftSheet';
import { LoanSheet } from './LoanSheet';
import { SaleSheet } from './SaleSheet';

/** The statuses that have something to ask before they are set. */
export const STATUS_SHEETS = {
  sold: SaleSheet,
  donated: GiftSheet,
  lent: LoanSheet,
};
export type AskedStatus = keyof typeof STATUS_SHEETS;
