import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

const readTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** A `timestamptz` that reads back as the ISO text that rows hold. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: text => readTimestamp(text).toISOString(),
});

/** Amounts, revisions and milliseconds are all safe integers. */
export const AS_NUMBER = { mode: 'number' } as const;
