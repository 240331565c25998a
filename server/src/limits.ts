import { LAST_RESORT } from './fairness/largeWork';

export const GIGABYTE = 1e9;

export const DEFAULT_LIMITS = {
  /** For one e-mail address, from one network. */
  codesPerAddressPerHour: 5,
  /** A household or an office shares an IP address. */
  codesPerIpPerHour: 60,
  signInsPerIpPerMinute: 60,
  /** For one owner: several grids of 1,000 pictures, and a sync beside them. */
  requestsPerMinute: 6000,
  /** For one owner: 1,000 photos in an evening, with cut-outs and try-ons. */
  picturesPerDay: 10_000,
  /** An account's pictures and PDFs. */
  storageBytes: 20 * GIGABYTE,
  /** Every photo and paper of a full account. Lost and deleted ones count too. */
  pictures: 500_000,
  /** Sync remembers each for good. This is a full account three times over. */
  deletedRecords: 10_000_000,
  receipts: 1_000_000,
  /** Ten times what a phone keeps. */
  journalBytes: 40_000_000,
  /** With less room than this, the media folder counts as full. */
  freeBytes: 100e6,
  /** Someone is waiting at the sign-in screen, so a silent server fails soon. */
  mailTimeoutMs: 10_000,
  /** Of everyone's long answers that wait in memory to be read. */
  unsentBytes: 16e6,
  /** A download that has stood still this long is cut off. */
  stalledMs: 60_000,
  /** Tighter where there is a side server to hand larger work to. */
  atOnce: LAST_RESORT,
};

export type Limits = typeof DEFAULT_LIMITS;
