import { omit, pick } from 'es-toolkit/object';
import { isEmptyObject } from 'es-toolkit/predicate';

import { formatCount } from '../../basics/text';
import { GARMENT_COLUMNS, type ReadRow, type SheetItem } from '../../schemas';
import { cut } from '../cells/texts';
import { MAX_STORY_LENGTH } from '../story';

import type { Entry } from './entry';
import type { Filing } from './filing';
import { type ReadingRules, readValues } from './readItem';

/** What a row that has a name says, and what a new item would get besides. */
export function readRow(
  entry: Entry,
  filing: Filing,
  rules: ReadingRules,
): ReadRow {
  const { row, cells, notes } = entry;
  const { story = '' } = cells;
  if (story) cells.story = cut(story, MAX_STORY_LENGTH);

  const assumed = { currency: rules.home.currency, ...filing.file(entry) };
  const { id, ...values } = readValues(entry, rules);
  const clothing = pick(values, GARMENT_COLUMNS);
  const stated = {
    ...omit(values, GARMENT_COLUMNS),
    ...(!isEmptyObject(clothing) && { clothing }),
  } as SheetItem;

  if ([story, ...notes].join('\n').length > MAX_STORY_LENGTH) {
    entry.remarks.push(
      `Only the first ${formatCount(MAX_STORY_LENGTH)} characters of its notes fit`,
    );
  }
  return {
    sheet: row.sheet,
    row: row.number,
    id: id as string | undefined,
    stated,
    assumed,
    notes,
  };
}
