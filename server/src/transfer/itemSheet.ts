import { chunk, compact, keyBy } from 'es-toolkit/array';

import type { Day } from '@almirah/core/basics/dates';
import { amountText } from '@almirah/core/basics/money';
import { sortByName } from '@almirah/core/basics/text';
import { currentAmount } from '@almirah/core/belongings/value';
import {
  type DerivedColumns,
  writeItemLines,
  writeItemSheet,
} from '@almirah/core/imports';
import type { Item } from '@almirah/core/schemas';

import type { RecordReader } from '../records/reader';

import { readHousehold } from './household';

/** With the longest texts, about 15 MB. */
const ITEMS_AT_ONCE = 200;

/** The export's items.csv, in parts. `files` has each picture's place in the ZIP. */
export async function* itemSheet(
  records: RecordReader,
  ownerId: string,
  listed: Pick<Item, 'id' | 'name'>[],
  { today, files }: { today: Day; files: Map<string, string> },
): AsyncGenerator<string> {
  const home = await readHousehold(records, ownerId);
  const histories = await records.histories(ownerId);
  const derived: DerivedColumns = {
    'Current value': item => {
      const estimates = histories[item.id]?.estimates ?? [];
      const value = currentAmount(item, estimates, today);
      return value === null ? null : amountText(value, item.currency);
    },
    'Times used': item => item.useCount,
    'Last used': item => histories[item.id]?.uses.at(-1) ?? null,
    Photos: item =>
      item.photoKeys.flatMap(key => files.get(key) ?? []).join(' '),
    Papers: item =>
      item.papers.flatMap(({ key }) => files.get(key) ?? []).join(' '),
  };

  yield writeItemSheet({ ...home, items: [] }, derived);
  const sorted = sortByName(listed).map(({ id }) => id);
  for (const ids of chunk(sorted, ITEMS_AT_ONCE)) {
    const found = await records.some(ownerId, 'items', ids);
    const byId = keyBy(found, ({ id }) => id);
    const items = compact(ids.map(id => byId[id]));
    yield writeItemLines({ ...home, items }, derived);
  }
}
