import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

/** An .xlsx file whose one sheet has this XML. */
export function workbookOf(sheet: Uint8Array | string): Uint8Array {
  const file = new URL('../sheets/enc-workbook.xlsx', import.meta.url);
  const parts = unzipSync(readFileSync(file));
  return zipSync(
    { ...parts, 'xl/worksheets/sheet1.xml': Buffer.from(sheet) },
    { level: 1 },
  );
}
