import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

const readTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** A page holds thousands, and one that is in UTC already needs no `Date`. */
function toIso(text: string): string {
  if (!text.endsWith('+00')) return readTimestamp(text).toISOString();
  const fraction = text.slice(20, -3).padEnd(3, '0');
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${fraction}Z`;
}

/** A `timestamptz` that reads back as the ISO text that rows hold. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toIso,
});

/** Amounts, revisions and milliseconds are all safe integers. */
export const AS_NUMBER = { mode: 'number' } as const;
