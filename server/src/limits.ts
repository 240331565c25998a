export const DEFAULT_LIMITS = {
  codesPerAddressPerHour: 5,
  /** A household or an office shares an IP address. */
  codesPerIpPerHour: 60,
  signInsPerIpPerMinute: 60,
  /** For one owner: several grids of 1,000 pictures, and a sync beside them. */
  requestsPerMinute: 6000,
  /** For one owner: 1,000 photos in an evening, with cut-outs and try-ons. */
  picturesPerDay: 10_000,
};

export type Limits = typeof DEFAULT_LIMITS;
