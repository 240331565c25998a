export { importChanges } from './changes';
export type { ExistingRecords } from './existing';
export { SHEET_FIELDS, sheetLabel } from './fields';
export { writeItemSheet } from './itemSheet';
export { previewImport } from './preview';
