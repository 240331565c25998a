import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

export function readTable<Column extends string>(
  path: string,
): Record<Column, string>[] {
  return Papa.parse<Record<Column, string>>(readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}
