export * from './boxes';
export {
  addItems,
  changeLines,
  complete,
  notYetOn,
  removeLines,
  reopen,
} from './changes';
export {
  type AmountField,
  type Contents,
  contentsOf,
  type Section,
  totalsOf,
} from './contents';
export { listCsv } from './csv';
export * from './labels';
export type { Line, ListSource } from './lines';
export { missingProof } from './proof';
export { showsPictures } from './report/columns';
export { reportHtml } from './report/page';
export { listSummary } from './summary';
