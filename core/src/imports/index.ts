export { importChanges } from './changes';
export { SHEET_FIELDS, sheetLabel } from './fields';
export type { Holdings } from './holdings';
export { writeItemSheet } from './itemSheet';
export { previewImport } from './preview';
