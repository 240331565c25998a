import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbookFile from 'read-excel-file/node';

import { formatCount } from '@almirah/core/basics/text';
import { Turns } from '@almirah/core/basics/turns';
import type { Spreadsheet } from '@almirah/core/imports';
import { MAX_IMPORT_COLUMNS, MAX_ITEMS } from '@almirah/core/schemas';

import { HttpError } from '../http/errors';

import { currencySigns } from './currencyFormats';

/** Reading takes three times as much outside the heap, and the side process has 100 MB there. */
const MAX_UNPACKED_MEGABYTES = 30;
/** So much unpacks to 16 MB at the very most, which bounds the overshoot. */
const CHUNK_BYTES = 16 * 1024;
/** The reader fills in every cell above and left of the last one that is used. */
const MAX_CELLS = MAX_ITEMS * MAX_IMPORT_COLUMNS;
/** The address of a row or a cell, and whether its tag closes with nothing in it. */
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]{0,500}?(\/?)>/g;
/** All the digits that a spreadsheet shows. The rest are rounding errors. */
const DIGITS = 15;

function tooLarge(what: string): HttpError {
  const message = `This workbook ${what}. Save the sheet that you need as CSV.`;
  return new HttpError(413, 'too_large', message);
}

/** The workbook's XML parts, counted as they unpack: a ZIP's own sizes may be wrong. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let room = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
  const unzip = new Unzip(file => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      room -= chunk.length;
      chunks.push(chunk);
      if (isLast) parts[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    unzip.push(
      bytes.subarray(at, at + CHUNK_BYTES),
      at + CHUNK_BYTES >= bytes.length,
    );
    if (room < 0)
      throw tooLarge(`unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`);
  }
  return parts;
}

function columnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** How many cells and empty rows the reader would make of a part. */
function extentOf(part: Buffer): number {
  if (!part.includes('sheetData')) return 0;
  let [lastRow, height, width] = [0, 0, 0];
  for (const [, letters, row, isEmpty] of part
    .toString('latin1')
    .matchAll(ADDRESS)) {
    lastRow = Math.max(lastRow, Number(row));
    if (!letters || isEmpty) continue;
    height = lastRow;
    width = Math.max(width, columnNumber(letters));
  }
  return Math.max(lastRow, height * width);
}

/** A fourth decimal keeps 1.125 from passing for a number with a thousands point. */
function numberText(stored: string): string {
  if (/^\d+$/.test(stored)) return stored;
  return String(Number(Number(stored).toPrecision(DIGITS))).replace(
    /^[1-9]\d{0,2}\.\d{3}$/,
    '$&0',
  );
}

function cellText(cell: unknown): string {
  return cell instanceof Date
    ? (cell.toJSON()?.slice(0, 10) ?? '')
    : String(cell ?? '');
}

function addSign(rows: string[][], address: string, sign: string): void {
  const cells = rows[Number(address.replace(/\D/g, '')) - 1];
  const column = columnNumber(address.replace(/\d/g, '')) - 1;
  if (cells && /^[\d.]+$/.test(cells[column] ?? ''))
    cells[column] = sign + cells[column];
}

/** The reader is given the very parts that were measured. */
function measure(bytes: Uint8Array): {
  measured: Buffer;
  signs: ReturnType<typeof currencySigns>;
} {
  const parts = unpack(bytes);
  const extent = Object.values(parts).reduce(
    (sum, part) => sum + extentOf(part),
    0,
  );
  if (!(extent <= MAX_CELLS)) {
    throw tooLarge(
      `reaches past ${formatCount(MAX_ITEMS)} rows or ${MAX_IMPORT_COLUMNS} columns`,
    );
  }
  const { buffer, byteOffset, length } = zipSync(parts, { level: 0 });
  return {
    measured: Buffer.from(buffer, byteOffset, length),
    signs: currencySigns(parts),
  };
}

async function readSheets(bytes: Uint8Array): Promise<Spreadsheet> {
  const { measured, signs } = measure(bytes);
  const sheets = await readWorkbookFile(measured, { parseNumber: numberText });
  return sheets.map(({ sheet, data }, at) => {
    const rows = data.map(row => row.map(cellText));
    for (const [address, sign] of signs[at] ?? []) addSign(rows, address, sign);
    return { name: sheet, rows };
  });
}

/** Unpacked parts lie outside the heap, whose limit does not bound them. */
const oneAtATime = new Turns(1);

/** The cells of each sheet of an .xlsx file, as text. */
export function readWorkbook(bytes: Uint8Array): Promise<Spreadsheet> {
  return oneAtATime.take('workbook', () => readSheets(bytes));
}
