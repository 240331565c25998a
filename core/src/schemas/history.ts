import { z } from 'zod';

import type { Day } from '../basics/dates';

import { startingAs } from './defaults';
import { amountMinor, day, id, instant, recordFields, text } from './fields';
import { type Confidence, confidence } from './item';

export const usageEventSchema = z.object({
  ...recordFields,
  itemId: id,
  at: instant,
  /** The owner's local day. An item counts one use a day. */
  day,
});
export type UsageEvent = z.infer<typeof usageEventSchema>;

export const VALUE_SOURCES = ['ai', 'manual', 'depreciation'] as const;
export type ValueSource = (typeof VALUE_SOURCES)[number];

export const valuePointSchema = z.object({
  ...recordFields,
  itemId: id,
  at: day,
  /** In the item's currency. */
  valueMinor: amountMinor,
  source: startingAs('manual', z.enum(VALUE_SOURCES)),
  /** Only an estimate has one. */
  confidence: confidence.nullable(),
});
export type ValuePoint = z.infer<typeof valuePointSchema>;

/**
 * What the value rules need of a point. An item's marks are ordered oldest
 * first, and within one day by `updatedAt`, so that the later one wins.
 */
export type ValueMark = Pick<ValuePoint, 'at' | 'valueMinor' | 'source'> & {
  confidence?: Confidence | null;
};

export const maintenanceEntrySchema = z.object({
  ...recordFields,
  itemId: id,
  date: day,
  note: startingAs('', text(1000)),
  /** In the item's currency. */
  amountMinor: amountMinor.nullable(),
});
export type MaintenanceEntry = z.infer<typeof maintenanceEntrySchema>;

/** An item's uses and value points, in the compact form that phones keep. */
export interface ItemHistory {
  /** Ascending. */
  uses: Day[];
  /** The time of each use, in milliseconds since 1970. */
  usedAt: number[];
  /** The AI and manual points: all that the value rules need. */
  estimates: (ValueMark & Pick<ValuePoint, 'id' | 'updatedAt'>)[];
  /**
   * The depreciation points as `day=amount`, ascending and joined by commas.
   * They are most of a home's history and seldom read, so they stay packed.
   */
  monthly: string;
}
