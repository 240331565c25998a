export * from './boxes';
export * from './changes';
export * from './contents';
export { listCsv } from './csv';
export * from './labels';
export type { Line, ListSource } from './lines';
export { missingProof } from './proof';
export { reportHtml } from './report/page';
export { listSummary } from './summary';
