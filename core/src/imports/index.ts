export { importChanges } from './changes';
export { SHEET_FIELDS, sheetLabel, takesSeveral } from './columns/fields';
export type { ExistingRecords, Household } from './existing';
export {
  type DerivedColumns,
  writeItemLines,
  writeItemSheet,
} from './itemSheet';
export { compareImport, previewImport, whyTooMany } from './preview';
export { readImport } from './reading';
export type { Spreadsheet } from './sheets/table';
export { contrast, shownFields } from './spelling';
