import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';

import type { Spreadsheet } from '@almirah/core/imports';

import { HttpError } from '../http/errors';

import { readWorkbook } from './workbook';

const SAVE_AGAIN = 'Save it as an Excel workbook (.xlsx) or as CSV.';

/** What to say of other formats, by their usual extension. */
const REFUSALS: Record<string, string> = {
  cfb: 'This is an older Excel file (.xls), or one with a password. Save it as .xlsx with no password, or as CSV.',
  ods: `This is an OpenDocument spreadsheet. ${SAVE_AGAIN}`,
  zip: 'This is a ZIP archive or a Numbers file. Unpack it and choose the spreadsheet inside, such as items.csv, or export it from Numbers as Excel.',
  docx: 'This is a Word document. Copy its table into a spreadsheet, and choose that.',
  pdf: 'This is a PDF. Choose the spreadsheet that it was made from.',
};

/** Text that is no table, by how it starts. */
const OTHER_TEXTS: [RegExp, string][] = [
  [/^%PDF-/, REFUSALS.pdf!],
  [
    /^\s*(\[\s*)?\{\s*"/,
    'This is a JSON file. Export from that app as CSV or Excel instead.',
  ],
  [
    /^\s*<(\?xml|!doctype|html|table)/i,
    `This is a web page or an XML file. Open it in a spreadsheet program. ${SAVE_AGAIN}`,
  ],
  [/^\{\\rtf/, 'This is a rich text document. Save it as plain text.'],
];

const OPENING_LENGTH = 1000;
/** Text may hold a stray control character. In other files one byte in ten is one. */
const MOST_CONTROLS = 0.05;

function unsupported(message: string): HttpError {
  return new HttpError(415, 'unsupported_type', message);
}

function isText(opening: string): boolean {
  const controls = opening.match(/[^\P{Cc}\s]/gu) ?? [];
  return controls.length <= Math.max(1, opening.length * MOST_CONTROLS);
}

async function open(bytes: Buffer): Promise<Spreadsheet> {
  const { ext = '', mime = '' } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (/^(xl..|zip)$/.test(ext) && bytes.includes('xl/worksheets/'))
    return readWorkbook(bytes);
  if (REFUSALS[ext]) throw unsupported(REFUSALS[ext]);

  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');
  const opening = text.slice(0, OPENING_LENGTH);
  const [, refusal] = OTHER_TEXTS.find(([start]) => start.test(opening)) ?? [];
  if (refusal) throw unsupported(refusal);
  // A list that starts with "BMX bike" or "GIFT" has a picture's first bytes.
  if (isText(opening)) return text;
  const what = mime.startsWith('image/') ? 'a picture' : 'not a spreadsheet';
  throw unsupported(
    `This is ${what}. Choose an Excel workbook (.xlsx), or a CSV or TSV file.`,
  );
}

/** A file's text or cells. Any other format is refused by name, with what to do. */
export async function openSpreadsheet(bytes: Buffer): Promise<Spreadsheet> {
  try {
    return await open(bytes);
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw unsupported(
      `This file is damaged, or is not a spreadsheet. ${SAVE_AGAIN}`,
    );
  }
}
